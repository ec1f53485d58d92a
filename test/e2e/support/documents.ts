// Opens a printable document in Chromium, as the phone's printer would.
import { readFile } from 'node:fs/promises';

export async function showDocument(page, html) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  return page;
}

/** Taps a share or export button and gives what it handed over. */
export async function sharedText(app, label) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap(label)]);
  return readFile(await download.path(), 'utf8');
}

/** Runs in the page. Puts a catch in place of the print dialog of the next frame that loads. */
function catchPrinting() {
  window.printed = new Promise((resolve) => {
    const catchIn = ({ target: frame }) => {
      if (!frame.srcdoc) return;
      frame.contentWindow.print = () => {
        resolve({ fileName: frame.title, text: frame.srcdoc });
        frame.contentWindow.dispatchEvent(new Event('afterprint'));
      };
    };
    document.addEventListener('load', catchIn, true);
  });
}

async function printedFile(app, label = 'Print or save PDF') {
  await app.page.evaluate(catchPrinting);
  await app.tap(label);
  return app.page.evaluate(() => window.printed);
}

/** Taps a print button and gives the page that reached the print dialog. */
export const printedText = async (app, label) => (await printedFile(app, label)).text;

/** The same, shown in a new tab. */
export async function printedDocument(app, label) {
  const { fileName, text } = await printedFile(app, label);
  return { fileName, paper: await showDocument(await app.page.context().newPage(), text) };
}
