// Fits a finished document to its paper, and adds the logo and signature. All of it is styling, so a file of many bills
// holds each picture once.
import type { Download } from '@pedhi/core/api/fields';
import type { Letterhead } from '@pedhi/core/api/office/printing';
import { type Paper, PAPER_SIZES } from '@pedhi/core/rules/paper';
import type { Scope } from '../../../db/scope.ts';
import { getLetterhead } from './letterhead.ts';
import { present } from './parts.tsx';

/** A roll's printer cannot reach this much of each side. */
const ROLL_MARGIN_MM = { roll80: 4, roll58: 5 };

const A5 = `
@page { size: A5; margin: 22px 0 40px }
@media print {
  body { zoom: 0.8 }
  .copy { padding: 0 26px }
  .copy > header ~ * { margin-top: 8px }
  th, td { padding: 3px 4px }
}`;

/** One column in pure black, since a thermal printer has no grey. A table's row becomes its name with its figures under it. */
function rollRules(paper: keyof typeof ROLL_MARGIN_MM): string {
  const { width, height } = PAPER_SIZES[paper];
  return `
@page { size: ${width}mm ${height}mm; margin: 3mm 0; @bottom-left { content: none } @bottom-right { content: none } }
@media print {
  .copy * { color: #000 !important; border-color: #000 !important; background-color: transparent !important }
  .copy { padding: 0 ${ROLL_MARGIN_MM[paper]}mm }
  .copy > header { text-align: center; padding-bottom: 6px; border-bottom: 1px solid }
  .copy > header ~ * { margin-top: 6px }
  .copy > header::before { float: none; margin: 0 auto 4px }
  .title { font-size: 1.27rem }
  .large { font-size: 1.1rem }
  .beside, table, tbody { display: block; break-inside: auto }
  .beside > * + * { margin-top: 6px }
  header .right { text-align: center }
  .box { padding: 0; border: 0 }
  .fact { flex-wrap: wrap; gap: 0 8px }
  .fact > :first-child { flex: 0 1 auto }
  .fact > :last-child { margin-left: auto }
  .qr { margin: 0 auto; break-inside: avoid }
  thead, .serial, td:empty { display: none }
  tr { display: flex; flex-wrap: wrap; gap: 0 8px; padding: 3px 0; border-top: 1px dashed }
  th, td { padding: 0; border: 0 }
  td.wide { font-weight: 700 }
  td[data-head^="Amount"] { order: 1; margin-left: auto; font-weight: 700 }
  td:not(.wide)::before { content: attr(data-head) " "; font-size: 0.82rem }
  td .faint { font-weight: 400 }
  td:not(.wide) .faint { display: inline; margin-left: 4px }
}`;
}

function paperRules(paper: Paper): string {
  if (paper === 'a4') return '';
  return paper === 'a5' ? A5 : rollRules(paper);
}

function pictureRules({ logo, signature }: Letterhead): string {
  return present([
    logo &&
      `.copy > header { display: flow-root }
       .copy > header::before { content: ""; display: block; float: left; width: 84px; height: 72px; margin-right: 12px;
         background: url(${logo}) center / contain no-repeat }`,
    signature && `.signature { background: url(${signature}) right center / contain no-repeat }`,
  ]).join('\n');
}

export async function onStationery(scope: Scope, document: Download, paper: Paper = 'a4'): Promise<Download> {
  const rules = pictureRules(await getLetterhead(scope)) + paperRules(paper);
  return { ...document, content: document.content.replace('</style>', () => `${rules}</style>`) };
}
