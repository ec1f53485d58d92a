// Opens a printable document in Chromium, as the phone's printer would.
import { readFile } from 'node:fs/promises';

export async function showDocument(page, html) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

/** Taps a share button and shows what it handed over in a new tab. */
export async function sharedDocument(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(label)]);
  const html = await readFile(await download.path(), 'utf8');
  return {
    fileName: download.suggestedFilename(),
    paper: await showDocument(await app.page.context().newPage(), html),
  };
}
