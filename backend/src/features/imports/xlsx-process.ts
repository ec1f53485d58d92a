// The entry point of the process in which one workbook is parsed. One that cannot be read gives no sheets.
import readXlsxFile from 'read-excel-file/node';

process.once('message', (workbook: Uint8Array) => {
  void readXlsxFile(Buffer.from(workbook))
    .catch(() => [])
    .then((sheets) => process.send?.(sheets, () => process.disconnect?.()));
});
