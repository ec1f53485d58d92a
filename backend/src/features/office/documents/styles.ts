// The style sheet of every document: A4 on paper, and one column on a phone's screen.

/** For a route that serves a document as a page: it needs its own styles and fonts, and nothing else. */
export const DOCUMENT_POLICY = "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

const FONTS = 'Latin, Rupee, Devanagari, sans-serif';

/** The foot of each printed page. `name` is a title and a number of our own making, never a user's text. */
export function pageFoot(name: string, numbered: boolean): string {
  const look = `font: 10px ${FONTS}; color: #555; padding: 0 36px`;
  const pages = numbered ? '"Page " counter(page) " of " counter(pages)' : 'none';
  return `@page { @bottom-left { content: "${name}"; ${look} } @bottom-right { content: ${pages}; ${look} } }`;
}

/** True on iOS alone. */
export const ON_IOS = '(-webkit-touch-callout: none)';

// The side margins are padding, because iOS takes no margins from `@page`. Nor does it heed `break-inside`, so there a
// row is an inline box, which like a line of text moves whole to the next page.
export const STYLE_SHEET = `
@page { size: A4; margin: 36px 0 52px }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { font-size: 11px }
body { font-family: ${FONTS}; line-height: 1.37; color: #111; background: #fff; overflow-wrap: anywhere;
  -webkit-text-size-adjust: none }
.title { font-size: 1.55rem; font-weight: 700 }
.large { font-size: 1.27rem; font-weight: 700 }
.strong { font-weight: 700 }
.faint { font-size: 0.91rem; line-height: 1.5; color: #555; white-space: pre-line }
.label, th { font-size: 0.82rem; line-height: 1.67; font-weight: 700; color: #555 }
.label { break-after: avoid }
.right { text-align: right }
.green { color: #067647 }
.copy { max-width: 794px; margin: 0 auto; padding: 0 36px }
.copy + .copy { break-before: page }
.copy > header { padding-bottom: 10px; border-bottom: 2px solid #00c853 }
.copy > header ~ * { margin-top: 12px }
.beside { display: flex; gap: 12px; break-inside: avoid }
.beside > * { flex: 1; min-width: 0 }
.fact { display: flex; justify-content: space-between; gap: 12px }
.fact > :first-child { flex: none }
.fact > :last-child { text-align: right }
.box { padding: 10px; border: 1px solid #d0d5d2; border-radius: 6px }
.box.washed { background: #f0fff3; border-color: #9fdcb4 }
table { width: 100%; border-spacing: 0 }
tr { break-inside: avoid }
th, td { padding: 4px 6px; border-bottom: 1px solid #dde1de; text-align: left; vertical-align: top; white-space: nowrap }
th { background: #f0f0f0 }
.dense th { white-space: normal; overflow-wrap: normal }
.dense th, .dense td { padding: 3px 4px; font-size: 0.82rem }
.dense .faint { font-size: 0.73rem }
.wide { width: 100%; white-space: normal }
.figures { text-align: right; font-variant-numeric: tabular-nums }
.figures .faint { white-space: nowrap }
.qr { display: block; width: 116px }
.beside > .signed { flex: none }
.signed .qr { width: 48mm; max-width: 100% }
.mark { position: fixed; top: 30%; left: 0; right: 0; text-align: center; font-size: 10vw; font-weight: 700;
  color: rgba(217, 45, 32, 0.22); transform: rotate(-24deg); pointer-events: none }
@supports ${ON_IOS} {
  @media print {
    table, thead, tbody { display: block }
    tr { display: inline-grid; grid-template-columns: var(--columns); width: 100%; vertical-align: top }
    .beside { display: inline-flex; width: 100%; vertical-align: top }
  }
}
@media screen {
  .copy { padding: 36px }
  .copy + .copy { border-top: 1px dashed #aaa }
}
@media screen and (max-width: 700px) {
  html { font-size: 15px }
  .copy { padding: 16px }
  .beside, table, tbody, tr { display: block }
  .beside > * + * { margin-top: 12px }
  .right { text-align: left }
  thead, .serial, td:empty { display: none }
  tr { padding: 8px 0; border-bottom: 1px solid #dde1de }
  td { display: flex; justify-content: space-between; gap: 12px; padding: 0; border: 0 }
  td.wide { display: block; font-weight: 700 }
  td:not(.wide)::before { content: attr(data-head); color: #555 }
  td .faint { font-weight: 400 }
}`;
