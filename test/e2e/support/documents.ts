// Opens a printable document in Chromium, as the phone's printer would.
import { readFile } from 'node:fs/promises';

export async function showDocument(page, html) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

async function sharedFile(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(label)]);
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Taps a share button and gives what it handed over. */
export async function sharedText(app, label) {
  return (await sharedFile(app, label)).text;
}

/** Taps a share button and shows what it handed over in a new tab. */
export async function sharedDocument(app, label) {
  const { fileName, text } = await sharedFile(app, label);
  return { fileName, paper: await showDocument(await app.page.context().newPage(), text) };
}
