// The phone's keyboard parts, with the library's animated views replaced by plain ones.
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { keyboard } from '@/src/device/expo/keyboard';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: 'AvoidingView',
  KeyboardAwareScrollView: 'AwareScrollView',
  KeyboardStickyView: 'StickyView',
}));

const backend = fakeBackend();

test('a form makes room for the keyboard once, and its Save button rises by what the dock leaves', async () => {
  await renderApp(backend, {
    person: (await backend.openBusiness()).owner,
    path: '/product/new',
    device: { keyboard },
  });
  const around = [];
  for (let view = await screen.findByLabelText('Name'); view; view = view.parent) around.push(view.type);
  expect(around.filter((type) => ['AwareScrollView', 'AvoidingView'].includes(type))).toEqual([
    'AwareScrollView',
  ]);
  const footer = () => screen.UNSAFE_getByType('StickyView');
  expect(within(footer()).getByRole('button', { name: 'Save' })).toBeVisible();

  const foot = screen.UNSAFE_getByType(keyboard.Footer).findAllByType(View).at(-1);
  foot.instance.measure = (tell) => tell(0, 0, 390, 0, 0, Dimensions.get('window').height - 96);
  fireEvent(foot, 'layout');
  expect(footer().props).toMatchObject({ enabled: true, offset: { opened: 96 } });

  act(() => Dimensions.set({ window: { width: 844, height: 390, scale: 1, fontScale: 1 } }));
  expect(footer().props.enabled).toBe(false);
});
