import { MAX_WORKBOOK_ROWS } from '@pedhi/core/api/workbooks';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { workbookDownload } from '../../src/spreadsheets/workbook.ts';

const columns = [
  { heading: 'Text', kind: 'text' },
  { heading: 'Amount', kind: 'money' },
  { heading: 'Day', kind: 'day' },
] as const;

async function fileOf(rows) {
  return Buffer.from((await workbookDownload('a.xlsx', { columns: [...columns], rows })).content, 'base64');
}

test.each([
  ['a small sheet', 0],
  ['a sheet that is written apart', 1500],
])("users' text stays text in %s", async (_, more) => {
  const texts = [
    '00053',
    '=1+1',
    '@SUM(A1)',
    '</t>&<b>"',
    'श्री 🙏',
    'a\nb',
    '_x0041_',
    '__proto__',
    '2027-01-05',
  ];
  const file = await fileOf([
    ...[...texts, 'bell\u0007 \ud83d', 'x'.repeat(40_000)].map((text) => [text, -125_050, '2027-01-05']),
    ...Array.from({ length: more }, (_, row) => [`row ${row}`, NaN, null]),
  ]);

  const [headings, ...rows] = await readSheet(file);
  expect(headings).toEqual(['Text', 'Amount', 'Day']);
  expect(rows).toHaveLength(texts.length + 2 + more);
  expect(rows.slice(0, texts.length)).toEqual(texts.map((text) => [text, -1250.5, new Date('2027-01-05')]));
  expect(rows[texts.length][0]).toMatch(/^bell/);
  expect(rows[texts.length + 1][0]).toHaveLength(32_767);
  const xml = Object.values(unzipSync(file)).flatMap((part) => strFromU8(part));
  expect(xml.join('')).not.toMatch(/<f>|NaN|[^\P{Cc}\n]/u);
});

test('a sheet past the limit is refused', async () => {
  await expect(fileOf(Array(MAX_WORKBOOK_ROWS + 1).fill([]))).rejects.toMatchObject({
    code: 'workbook_too_long',
  });
});
