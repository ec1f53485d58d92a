// Sharing and picking files, with Expo's native modules replaced by the answers that their sources give.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { files } from '@/src/device/expo/files';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
// The system's photo picker needs no permission, so this offers no way to ask for one.
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = this.uri.split('/').at(-1);
      this.size = mockDisk.get(this.uri)?.length;
    }
    create({ overwrite } = {}) {
      if (mockDisk.has(this.uri) && !overwrite) throw new Error('Already exists');
    }
    write(content, { encoding }) {
      mockDisk.set(this.uri, Buffer.from(content, encoding));
    }
    async move(target, options) {
      target.create(options);
      mockDisk.set(target.uri, mockDisk.get(this.uri));
    }
    async bytes() {
      return mockDisk.get(this.uri);
    }
  },
}));

let shared;
beforeEach(() => {
  mockDisk.clear();
  shared = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    shared.push([uri, mimeType, String(mockDisk.get(uri))]);
  });
});

test('an export is shared under its name, and a second one replaces the first', async () => {
  const file = { fileName: 'stock.csv', mimeType: 'text/csv' };
  await files.share({ ...file, encoding: 'utf8', content: '₹1' });
  await files.share({ ...file, encoding: 'base64', content: 'Mg==' });
  expect(shared).toEqual([
    ['file:///cache/stock.csv', 'text/csv', '₹1'],
    ['file:///cache/stock.csv', 'text/csv', '2'],
  ]);
});

test("a page is printed on A4 whatever the phone's font size, and shared under its own name", async () => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    mockDisk.set('file:///cache/Print/random.pdf', html);
    return { uri: 'file:///cache/Print/random.pdf' };
  });
  for (const content of ['due', 'paid']) await files.shareAsPdf({ fileName: 'INV-0001.html', content });
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: 'paid',
    width: 595,
    height: 842,
    margins: { top: 27, bottom: 27, left: 0, right: 0 },
    textZoom: 100,
  });
  expect(shared.at(-1)).toEqual(['file:///cache/INV-0001.pdf', 'application/pdf', 'paid']);
});

test.each([
  ['pickSpreadsheet', getDocumentAsync, 'Stock list.xlsx'],
  ['pickPicture', launchImageLibraryAsync, 'copy'],
])('%s reads the chosen file, and gives null on cancel', async (pick, picker, name) => {
  mockDisk.set('file:///cache/copy', Buffer.from('abc'));
  picker.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///cache/copy', name: 'Stock list.xlsx' }],
  });
  const picked = await files[pick]();
  expect([picked.name, picked.size, String(await picked.read())]).toEqual([name, 3, 'abc']);

  picker.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files[pick]()).toBeNull();
});
