// Files by expo-file-system, expo-print, expo-sharing and the two pickers.
import { PAPER_SIZES } from '@pedhi/core/rules/paper';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files, PickedFile } from '../files';

// Only iOS reads `margins`. Android takes them from the document's `@page` rule.
const A4_POINTS = { width: 595, height: 842, margins: { top: 27, bottom: 27, left: 0, right: 0 } };
const POINTS_PER_MM = 72 / 25.4;

function picked(uri: string, name?: string): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, size: file.size, read: () => file.bytes() };
}

async function pickAnyFile(): Promise<PickedFile | null> {
  // Apps label CSV and JSON files with many different types, so the server decides by content.
  const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
  return asset ? picked(asset.uri, asset.name) : null;
}

export const files: Files = {
  async share({ fileName, mimeType, encoding, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },

  async print({ content }, paper) {
    const { width, height } = PAPER_SIZES[paper];
    const size = { width: Math.round(width * POINTS_PER_MM), height: Math.round(height * POINTS_PER_MM) };
    await printAsync({ html: content, ...A4_POINTS, ...size }).catch((fault: { code?: string }) => {
      // iOS reports a closed dialog as a failure.
      if (fault.code !== 'ERR_PRINT_INCOMPLETE') throw fault;
    });
  },

  async shareAsPdf({ fileName, content }) {
    // Without a textZoom, Android prints at the phone's font size and the page overflows.
    const printed = await printToFileAsync({ html: content, ...A4_POINTS, textZoom: 100 });
    // The printed file has a random name, and sharing cannot rename it.
    const named = new File(Paths.cache, fileName.replace(/\.html$/, '.pdf'));
    await new File(printed.uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf' });
  },

  async shareText(message) {
    await Share.share({ message });
  },

  pickSpreadsheet: pickAnyFile,

  pickPortalFile: pickAnyFile,

  async pickPicture() {
    // "Compatible" has iOS hand over a JPEG in place of HEIC.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: 0.8,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return assets?.[0] ? picked(assets[0].uri) : null;
  },
};
