// Splits a document into A4 sheets and writes it as one HTML page. iOS repeats no table head when it breaks a page
// by itself, so the breaks are chosen here.
import type { Download } from '@pedhi/core/api/fields';
import type { Party } from '@pedhi/core/api/invoices';
import { type Day, formatDay } from '@pedhi/core/rules/calendar';
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';
import { fontRulesFor } from './fonts.ts';
import {
  beside,
  fixed,
  label,
  type Laid,
  type Maybe,
  type Part,
  present,
  sized,
  stack,
  styled,
  words,
} from './parts.tsx';
import { partyDetails } from './party-parts.ts';
import { CONTENT_WIDTH, GAP, SHEET, STYLE_SHEET } from './styles.ts';

/** A page may end between any two rows. Those that share a page share a frame, with its head. */
export interface Block {
  rows: Laid[];
  headHeight?: number;
  frame?: (rows: ComponentChildren) => ComponentChildren;
}

export interface Printable {
  title: string;
  number?: string;
  day: Day;
  seller: Party;
  /** What the file is called, when its number will not do. */
  name?: string;
  /** The whole document is printed once under each of these labels. */
  copies?: string[];
  /** Written large across every sheet. */
  mark?: Maybe<string>;
  content: Maybe<Part | Block>[];
}

type Sheet = { block: Block; rows: Laid[] }[];

/** Parts that follow one another closely but need not share a page. */
export function flowing(parts: Part[]): Block {
  return { rows: parts.map((part) => part.lay(CONTENT_WIDTH)) };
}

function splitIntoSheets(blocks: Block[], room: number): Sheet[] {
  let sheet: Sheet = [];
  let used = 0;
  const sheets = [sheet];
  for (const block of blocks) {
    const opening = GAP + (block.headHeight ?? 0);
    for (const row of block.rows) {
      const open = sheet.at(-1);
      if (open?.block === block && used + row.height <= room) {
        open.rows.push(row);
        used += row.height;
        continue;
      }
      if (open && used + opening + row.height > room) {
        [sheet, used] = [[], 0];
        sheets.push(sheet);
      }
      sheet.push({ block, rows: [row] });
      used += opening + row.height;
    }
  }
  return sheets;
}

function letterhead({ title, number, day, seller }: Printable, copy: string): Laid {
  const heading = stack(
    label(copy),
    styled('green', words(title, 'title')),
    words(number, 'large'),
    words(formatDay(day, 'long')),
  );
  return stack(
    beside(stack(words(seller.name, 'title'), partyDetails(seller)), sized(280, styled('right', heading))),
    fixed(10),
    styled('rule', fixed(2)),
  ).lay(CONTENT_WIDTH);
}

function printCopy(document: Printable, blocks: Block[], copy: string): ComponentChildren {
  const { title, number, mark } = document;
  const head = letterhead(document, copy);
  const sheets = splitIntoSheets(blocks, SHEET.height - 2 * SHEET.margin - SHEET.footer - head.height);
  return sheets.map((sheet, index) => (
    <section class="sheet">
      <header>{head.view}</header>
      {sheet.map(({ block: { frame }, rows }) => {
        const views = rows.map(({ view }) => view);
        return <div class="block">{frame ? frame(views) : views}</div>;
      })}
      {mark && <p class="mark">{mark.toUpperCase()}</p>}
      <footer class="faint">
        <span>{present([title, number]).join(' ')}</span>
        <span>{`${index + 1 < sheets.length ? 'Continued · ' : ''}Page ${index + 1} of ${sheets.length}`}</span>
      </footer>
    </section>
  ));
}

export function printDocument(document: Printable): Download {
  const { title, number, name = number ?? title, copies = [''] } = document;
  const blocks = present(document.content).map((each) => ('rows' in each ? each : flowing([each])));
  const sheets = render(<>{copies.map((copy) => printCopy(document, blocks, copy))}</>);
  // The sheets are rendered, and so escaped, first, because their text decides which fonts go in the head.
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content={`width=${SHEET.width}`} />
        <meta name="format-detection" content="telephone=no" />
        <title>{name}</title>
        <style dangerouslySetInnerHTML={{ __html: fontRulesFor(sheets) + STYLE_SHEET }} />
      </head>
      <body dangerouslySetInnerHTML={{ __html: sheets }} />
    </html>
  );
  return {
    fileName: `${name.slice(0, 60).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.html`,
    mimeType: 'text/html',
    encoding: 'utf8',
    content: `<!doctype html>${render(page)}`,
  };
}
