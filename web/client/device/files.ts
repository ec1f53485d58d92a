// Downloading, printing and choosing files.
import type { Download } from '@pedhi/core/api/fields';
import type { Files, PickedFile } from '@/src/device/files';
import { print } from './print';

const KEPT_FOR_MS = 60_000;

function download({ fileName, mimeType, encoding, content }: Download): Promise<void> {
  const bytes =
    encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEPT_FOR_MS);
  return Promise.resolve();
}

function pick(accept: string): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }
          : null,
      );
    };
    input.click();
  });
}

/** By the browser's share sheet where it has one, or else as a file. */
async function shareText(text: string): Promise<void> {
  if (!navigator.canShare?.({ text }))
    return download({ fileName: 'Pedhi.txt', mimeType: 'text/plain', encoding: 'utf8', content: text });
  await navigator.share({ text }).catch((fault: Error) => {
    if (fault.name !== 'AbortError') throw fault;
  });
}

export const files: Files = {
  share: download,
  print,
  shareAsPdf: null,
  shareText,
  pickSpreadsheet: () => pick('.csv,.tsv,.txt,.xlsx'),
  pickPortalFile: () => pick('.json,.zip,.csv,.xlsx'),
  pickPicture: () => pick('image/*'),
};
