// A return as the file that is uploaded to the GST portal.
import type { Download } from '@pedhi/core/api/fields';

export function jsonDownload(name: string, content: object): Download {
  return {
    fileName: `${name}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
    content: JSON.stringify(content),
  };
}
