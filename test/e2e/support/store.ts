// What a shopper does in the store, and a manager at the packing table.
import { expect } from './test.ts';

export const NO_SCRIPT = { javaScriptEnabled: false };

export const follow = ({ page }, name) => page.getByRole('main').getByRole('link', { name }).click();

const PRIYA = { name: 'Priya Nair', phone: '+91 98450 12345', city: 'Chennai', state: 'Tamil Nadu' };

export async function fillCheckout(shopper, payBy, { name, phone, city, state } = PRIYA) {
  await shopper.fill('Full name', name);
  await shopper.fill('Mobile number', phone);
  await shopper.fill('House, street and area', '18 Luz Avenue');
  await shopper.fill('City or town', city);
  await shopper.fill('PIN code', '600004');
  await shopper.page.getByLabel('State').selectOption(state);
  await shopper.choose(payBy);
}

export async function fillReturn(shopper, product, type) {
  await follow(shopper, 'Return or exchange items');
  await shopper.page.getByLabel(product).fill('1');
  await shopper.choose(type);
  await shopper.fill('What went wrong?', 'The pack was torn');
}

export async function sendParcel(app, trackingNo) {
  await app.tap('Mark packed');
  await app.tap('Ship');
  await app.choose('Blue Dart');
  await app.fill('Tracking number', trackingNo);
  await app.tap('Mark shipped');
  await app.tap('Mark delivered');
  await app.tap('Mark delivered');
  await expect(app.text('Came back')).toBeHidden();
}
