// The measurements and style sheet of every printed document. Pages are split on the server, so both come from here.

/** In CSS pixels. A sheet is a little under A4, so that no printer's rounding spills it onto a second page. */
export const SHEET = { width: 792, height: 1110, margin: 36, footer: 24 };
export const CONTENT_WIDTH = SHEET.width - 2 * SHEET.margin;
export const GAP = 12;
export const BOX_PADDING = 10;
export const CELL_PADDING = { across: 6, down: 4 };
export const RULE = 1;

export const TYPE = {
  title: { size: 17, leading: 22, bold: true },
  large: { size: 14, leading: 20, bold: true },
  strong: { size: 11, leading: 15, bold: true },
  body: { size: 11, leading: 15, bold: false },
  faint: { size: 10, leading: 15, bold: false },
  label: { size: 9, leading: 15, bold: true },
};
export type TypeStyle = keyof typeof TYPE;

/** For a route that serves a document as a page: it needs its own styles and fonts, and nothing else. */
export const DOCUMENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const typeRules = Object.entries(TYPE).map(
  ([name, { size, leading, bold }]) =>
    `.${name} { font-size: ${size}px; line-height: ${leading}px; font-weight: ${bold ? 700 : 400} }`,
);

export const STYLE_SHEET = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font-family: Latin, Rupee, Devanagari, sans-serif; color: #111; background: #fff; -webkit-text-size-adjust: none }
p { white-space: pre }
${typeRules.join('\n')}
.faint, .label { color: #555 }
.sheet { position: relative; display: flex; flex-direction: column; width: ${SHEET.width}px; min-height: ${SHEET.height}px;
  margin: 0 auto; padding: ${SHEET.margin}px }
.sheet + .sheet { page-break-before: always }
.sheet > footer { display: flex; justify-content: space-between; align-items: flex-end; height: ${SHEET.footer}px; margin-top: auto }
.block { margin-top: ${GAP}px }
.beside { display: flex; justify-content: space-between }
.beside > div { flex: none }
.box { height: 100%; padding: ${BOX_PADDING}px; border: ${RULE}px solid #d0d5d2; border-radius: 6px }
.box.washed { height: auto; background: #f0fff3; border-color: #9fdcb4 }
.right { text-align: right }
.figures { text-align: right; font-variant-numeric: tabular-nums }
.green { color: #067647 }
.rule { background: #00c853 }
table { width: 100%; table-layout: fixed; border-spacing: 0 }
th, td { padding: ${CELL_PADDING.down}px ${CELL_PADDING.across}px; border-bottom: ${RULE}px solid #dde1de; vertical-align: top }
th { background: #f0f0f0 }
th:not(.figures) { text-align: left }
.qr { display: block }
.mark { position: absolute; top: 330px; left: 0; right: 0; text-align: center; font-size: 84px; font-weight: 700;
  color: rgba(217, 45, 32, 0.22); transform: rotate(-24deg) }
@media screen { .sheet + .sheet { border-top: 1px dashed #aaa } }`;
