// Downloads in place of the share sheet, and a file input in place of the pickers.
import type { Download } from '@pedhi/core/api/fields';
import type { Files, PickedFile } from '@/src/device/files';

function download({ fileName, mimeType, encoding, content }: Download): Promise<void> {
  const bytes =
    encoding === 'base64' ? Uint8Array.from(atob(content), (character) => character.charCodeAt(0)) : content;
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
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

export const files: Files = {
  share: download,
  // A page cannot make a PDF by itself, so the document is saved as HTML, ready to print.
  shareAsPdf: download,
  shareText: (content) =>
    download({ fileName: 'shared.txt', mimeType: 'text/plain', encoding: 'utf8', content }),
  pickSpreadsheet: () => pick('.csv,.tsv,.txt,.xlsx'),
  pickPortalFile: () => pick('.json,.zip'),
  pickPicture: () => pick('image/*'),
};
