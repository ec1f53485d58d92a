import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

const backend = fakeBackend();
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a customer is added from the picker with one modal open at a time', async () => {
  const { owner } = await backend.openBusiness();
  await renderApp(backend, { person: owner, path: '/order/new' });
  await press(/^Customer: /);
  await press('New customer');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Noor Mart');
  expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
  await press('Add customer');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
  expect(await screen.findByText('Noor Mart')).toBeVisible();
});

test('a failure shows over the open dialog, and stays when the dialog closes', async () => {
  const { owner } = await backend.openBusiness();
  const location = { access: async () => 'askable', ask: () => Promise.reject(new Error('No prompt')) };
  await renderApp(backend, { person: owner, path: '/my-day', device: { location } });
  await press('Start duty');
  await press('Continue');
  await within(screen.UNSAFE_getByType(Modal)).findByText(/went wrong/);
  fireEvent.press(screen.getByLabelText('Close'));
  expect(screen.getAllByText(/went wrong/).length).toBe(1);
});

test.each([
  ['refused', 'denied', 0],
  ['allowed', 'granted', 1],
])(
  'duty starts when location is %s, and the notice is asked for only with it',
  async (_how, answer, asks) => {
    const business = await backend.openBusiness();
    let access = 'askable';
    const location = {
      access: async () => access,
      ask: async () => (access = answer),
      askToShowNotice: jest.fn(async () => {}),
      startUpdates: async () => true,
    };
    await renderApp(backend, {
      person: await business.join('salesperson'),
      path: '/my-day',
      device: { location },
    });
    await press('Start duty');
    await press('Continue');
    expect(await screen.findByRole('button', { name: 'End duty' })).toBeVisible();
    expect(location.askToShowNotice).toHaveBeenCalledTimes(asks);
  },
);
