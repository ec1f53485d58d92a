// The browser's print dialog, which also saves a PDF.
import type { Download } from '@pedhi/core/api/fields';

export async function print({ fileName, content }: Download): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: content, title: fileName });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // Out of sight but laid out, or its fonts would not load.
  frame.style.cssText = 'position: fixed; top: 0; left: 0; width: 794px; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  const page = frame.contentWindow as Window;
  await page.document.fonts.ready;
  // The dialog names a saved PDF after the tab.
  const tabTitle = document.title;
  document.title = fileName.replace(/\.html$/, '');
  page.addEventListener('afterprint', () => {
    document.title = tabTitle;
    setTimeout(() => frame.remove());
  });
  page.print();
}
