import { KEYBOARD_HEIGHT, raiseKeyboard } from '../../dev/server/raise-keyboard.ts';
import { expect, test } from './support/test.ts';

const KEYBOARD_TOP = 844 - KEYBOARD_HEIGHT;
const footOf = (locator) => () => locator.evaluate((element) => element.getBoundingClientRect().bottom);

test("a form's Save button rides on the keyboard, and goes back down with it", async ({ app, server }) => {
  await app.openAs((await server.openBusiness()).owner, '/product/new');
  const save = footOf(app.button('Save'));
  const atRest = await save();

  await app.field('Name').click();
  await app.page.evaluate(raiseKeyboard, KEYBOARD_HEIGHT);
  await expect.poll(save).toBe(KEYBOARD_TOP - 12);
  await app.page.evaluate(raiseKeyboard, 200);
  await expect.poll(save).toBe(844 - 200 - 12);
  await app.page.evaluate(raiseKeyboard, 0);
  await expect.poll(save).toBe(atRest);
});

test("a search's last match can be scrolled clear of the keyboard", async ({ app, server }) => {
  const business = await server.openBusiness();
  for (let number = 1; number <= 6; number++) await business.addProduct({ name: `Soap ${number}` });
  await app.openAs(business.owner, '/products');
  const last = footOf(app.row('Soap 6'));
  expect(await last()).toBeGreaterThan(KEYBOARD_TOP);

  await app.field('Search').click();
  await app.page.evaluate(raiseKeyboard, KEYBOARD_HEIGHT);
  await app.row('Soap 1').hover();
  await expect.poll(() => app.page.mouse.wheel(0, 600).then(last)).toBeLessThanOrEqual(KEYBOARD_TOP);

  await app.page.evaluate(raiseKeyboard, 0);
  await expect(app.row('Soap 1')).toBeInViewport();
  await expect(app.row('Soap 6')).toBeInViewport();
});
