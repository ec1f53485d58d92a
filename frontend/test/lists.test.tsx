import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

const backend = fakeBackend();
const NAMES = ['Almond Soap', 'Lime Soap', 'Neem Soap', 'Rose Soap', 'Tulsi Soap'];
// Only this view of the tree leaves out what an Activity hides.
const textsIn = (node) =>
  typeof node === 'string'
    ? [node]
    : StyleSheet.flatten(node.props.style)?.display === 'none'
      ? []
      : (node.children ?? []).flatMap(textsIn);
const soapsShown = () =>
  [screen.toJSON()]
    .flat()
    .flatMap(textsIn)
    .filter((text) => text.endsWith(' Soap'));
const expectRows = (names) => waitFor(() => expect(soapsShown()).toEqual(names));

test('a list gives its other rows at a scroll, and a row that a search reused opens its new record', async () => {
  const business = await backend.openBusiness();
  for (const name of NAMES) await business.addProduct({ name });
  await renderApp(backend, { person: await business.join('salesperson'), path: '/products' });
  fireEvent.scroll(await screen.findByText('Almond Soap'), { nativeEvent: { contentOffset: { y: 1 } } });
  await expectRows(NAMES);

  for (const [typed, names] of [
    ['ro', ['Rose Soap']],
    ['rox', []],
    ['tulsi', ['Tulsi Soap']],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Search'), typed);
    await expectRows(names);
  }
  fireEvent.press(screen.getByText('Tulsi Soap'));
  await screen.findByRole('heading', { name: 'Product' });
  expect(screen.getByText(/ Soap$/)).toHaveTextContent('Tulsi Soap');
});
