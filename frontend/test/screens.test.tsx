import { beforeAll, expect, test } from '@jest/globals';
import { businessApi, TRADE_FEATURES } from '@pedhi/core/api/team/businesses';
import { APP_KEYS } from '@pedhi/core/rules/apps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { destinationsOf } from '@/src/navigation/destinations';
import { newestCode } from '../../dev/server/client.ts';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

const backend = fakeBackend();
let business;
beforeAll(async () => {
  business = await backend.openBusiness();
  await business.owner.call(businessApi.updateBusiness, { tradeFeatures: TRADE_FEATURES });
  await business.addProduct();
  await business.addCustomer();
});

test('someone signs in with a mailed code and reaches their business', async () => {
  const { email } = business.owner.user;
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Code'), await newestCode(backend.url, email));
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText(/Asha Traders/)).toBeVisible();
});

test("the phone's back button goes from the code to the email, and only then to Welcome", async () => {
  const { email } = business.owner.user;
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('Code');
  act(() => router.back());
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue(email);
  act(() => router.back());
  expect(await screen.findByRole('button', { name: 'Create business' })).toBeVisible();
});

test.each(destinationsOf({ role: 'owner', apps: APP_KEYS, tradeFeatures: TRADE_FEATURES }))(
  '$name opens and loads',
  async ({ name }) => {
    const { queries } = await renderApp(backend, { person: business.owner, path: `/${name}` });
    await screen.findAllByRole('heading');
    await waitFor(() => expect(queries.isFetching() + screen.queryAllByLabelText('Loading').length).toBe(0));
    expect(screen.queryAllByText('This could not be loaded').length).toBe(0);
  },
);
