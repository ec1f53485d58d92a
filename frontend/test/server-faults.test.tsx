import { beforeAll, expect, jest, test } from '@jest/globals';
import { productApi } from '@pedhi/core/api/catalogue/products';
import { fireEvent, screen } from '@testing-library/react-native';
import { createApi } from '@/src/api/client';
import { createSession } from '@/src/auth/session';
import { fakeBackend } from './support/backend';
import { renderApp } from './support/render-app';

const backend = fakeBackend();
let business;
beforeAll(async () => {
  business = await backend.openBusiness();
  await business.addProduct();
});

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function typeProduct(name) {
  await renderApp(backend, { person: business.owner, path: '/product/new' });
  for (const [label, text] of Object.entries({ Name: name, SKU: name, 'HSN code': '0901', Price: '250' })) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('radio', { name: '5%' }));
}

test('a slow read shows a spinner, then its rows', async () => {
  await backend.misbehave({ delayMs: 1500 });
  await renderApp(backend, { person: business.owner, path: '/products' });
  expect(await screen.findByLabelText('Loading')).toBeVisible();
  expect(await screen.findByText('Sandal Soap')).toBeVisible();
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

test('a call ends at 20 seconds', async () => {
  await backend.misbehave({ delayMs: 60_000 });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const ended = jest.fn();
  const call = createApi(backend.url, createSession({})).call(productApi.listProducts, {}).catch(ended);
  await jest.advanceTimersByTimeAsync(19_999);
  expect(ended).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  await call;
  expect(ended).toHaveBeenCalledWith(expect.objectContaining({ timedOut: true }));
});

test.each([
  ['forbid', 'Your role does not allow this. Ask the Owner.'],
  ['fail', 'Something went wrong on the server. Please try again.'],
  ['drop', 'This needs a connection. Check your signal and try again.'],
])(
  'a save that meets "%s" says so, keeps the form, and applies once when tried again',
  async (outcome, message) => {
    await typeProduct(outcome);
    await backend.misbehave({ outcome });
    await tap('Save');
    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(outcome);

    await backend.misbehave({});
    await tap('Save');
    expect(await screen.findByText('Product saved')).toBeVisible();
    expect((await business.owner.call(productApi.listProducts, { q: outcome })).items).toHaveLength(1);
  },
);
