// Writes small Excel workbooks for the tests of importing.
import { strToU8, zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** A formula's `text` is the result that was saved. A `word` is in the figure's number format, as Tally writes it. */
type Cell =
  | string
  | number
  | null
  | { error: string }
  | { formula: string; text?: string }
  | { figure: number; word: string };
type Rows = Cell[][] | string;

const WORDS = ['Dr', 'Cr', 'Box', 'Kgs'];
const STYLES = `<styleSheet><numFmts>${WORDS.map((word, n) => `<numFmt numFmtId="${164 + n}" formatCode="&quot;&quot;0.00&quot; ${word}&quot;"/>`).join('')}</numFmts><cellXfs><xf numFmtId="0"/>${WORDS.map((_word, n) => `<xf numFmtId="${164 + n}"/>`).join('')}</cellXfs></styleSheet>`;

function cellXml(value: Cell, address: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'string')
    return `<c r="${address}" t="inlineStr"><is><t>${value.replace(/&/g, '&amp;').replace(/</g, '&lt;')}</t></is></c>`;
  if ('word' in value)
    return `<c r="${address}" s="${WORDS.indexOf(value.word) + 1}"><v>${value.figure}</v></c>`;
  if ('formula' in value)
    return value.text === undefined
      ? `<c r="${address}"><f>${value.formula}</f><v></v></c>`
      : `<c r="${address}" t="str"><f>${value.formula}</f><v>${value.text}</v></c>`;
  return `<c r="${address}" t="e"><v>${value.error}</v></c>`;
}

const rowXml = (cells: Cell[], index: number): string =>
  `<row r="${index + 1}">${cells.map((value, column) => cellXml(value, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

/** Takes sheets by name, each as rows of cells or as the XML of its rows. */
export function workbook(sheets: Record<string, Rows>): Buffer {
  const each = <Part>(write: (n: number, name: string, rows: Rows) => Part): Part[] =>
    Object.entries(sheets).map(([name, rows], index) => write(index + 1, name, rows));
  const parts: [name: string, xml: string][] = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONS}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="rId${n}"/>`).join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((n) => `<Relationship Id="rId${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`).join('')}</Relationships>`,
    ],
    ['xl/styles.xml', STYLES],
    ...each((n, _name, rows): [string, string] => [
      `xl/worksheets/sheet${n}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([name, xml]) => [name, strToU8(xml)])), { level: 1 }),
  );
}
