// Large text, and the audit that every-screen.spec.ts holds each screen to.
import { faultsOn } from './support/audit.ts';
import { enlargeText } from './support/large-text.ts';
import { expect, test } from './support/test.ts';

test("text follows the phone's size, but titles and header buttons stay small", async ({ server, app }) => {
  await enlargeText(app.page);
  await app.openAs((await server.openBusiness()).owner, '/team');
  await expect(app.field('Search')).toHaveCSS('font-size', `${15 * 1.6}px`);
  await expect(app.heading('Team')).toHaveCSS('font-size', `${20 * 1.2}px`);
  await expect(app.button(/^Add/)).not.toContainText('Add');
});

test('the audit finds each kind of fault that it looks for', async ({ page }) => {
  await page.setContent(`<div style="width: 200px">
    <p style="width: 40px; overflow-wrap: break-word">₹1,23,45,678</p>
    <p style="width: 55px; overflow: hidden; white-space: nowrap">Owes ₹500</p>
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis">Dotted</p>
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis; padding: 7px">Padded</p>
    <p style="width: 40px; border: solid 1px">Wholesalers</p>
    <p><span style="position: absolute">Over</span><span>Under</span></p>
    <input aria-label="Count" inputmode="numeric" value="123456789" style="width: 44px; height: 44px">
    <div style="height: 50px; overflow-y: auto"><button style="width: 99px; height: 99px">Last</button></div>
    <div style="position: relative; height: 20px; margin-top: -20px"></div>
  </div>`);
  expect(await faultsOn(page)).toEqual([
    'split across lines: ₹1,23,45,678',
    'an amount is cut off: ₹500',
    'cut off: Clipped',
    'shortened: Dotted',
    'shows past its ellipsis: Padded',
    'spills out of its box: Wholesalers',
    'overlaps other text: Over',
    'too long for its field: 123456789',
    'too little room to scroll: Last',
    'out of reach: Last',
  ]);
});
