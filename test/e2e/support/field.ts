// What happens to a phone in the field.
import { readFile } from 'node:fs/promises';

/** The page itself still loads, as an installed app would. Gives the function that reconnects. */
export async function cutOffServer({ page }) {
  await page.route('**/api/**', (route) => route.abort());
  return () => page.unroute('**/api/**');
}

/** Taps a share button, and gives the text that it handed over. */
export async function sharedText(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(label)]);
  return readFile(await download.path(), 'utf8');
}
