// Downloads in place of the phone's share sheet.
import { files as browserFiles } from '@pedhi/web/device/files';
import type { Files } from '@/src/device/files';

export const files: Files = {
  ...browserFiles,
  // What the phone would turn into a PDF is saved as it came.
  shareAsPdf: browserFiles.share,
  shareText: (content) =>
    browserFiles.share({ fileName: 'shared.txt', mimeType: 'text/plain', encoding: 'utf8', content }),
};
