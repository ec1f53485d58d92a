// Writes a document as one HTML page, under the seller's letterhead.
import type { Download } from '@pedhi/core/api/fields';
import type { Party } from '@pedhi/core/api/billing/invoices';
import { type Day, formatDay } from '@pedhi/core/rules/calendar';
import { render } from 'preact-render-to-string';
import { fontRulesFor } from './fonts.ts';
import { beside, label, type Maybe, type Part, present, sized, stack, styled, words } from './parts.tsx';
import { partyDetails } from './party-parts.ts';
import { pageFoot, STYLE_SHEET } from './styles.ts';

export interface Printable {
  title: string;
  number?: string;
  day: Day;
  seller: Party;
  /** What the file is called, when its number will not do. */
  name?: string;
  /** The whole document is printed once under each of these labels. */
  copies?: string[];
  /** Written large across every page. */
  mark?: Maybe<string>;
  content: Maybe<Part>[];
}

function letterhead({ title, number, day, seller }: Printable, copy: string): Part {
  const heading = stack(
    label(copy),
    styled('green', words(title, 'title')),
    words(number, 'large'),
    words(formatDay(day, 'long')),
  );
  return beside(
    stack(words(seller.name, 'title'), partyDetails(seller)),
    sized(280, styled('right', heading)),
  );
}

/** The document's part of a page's body, with all of its text escaped. */
export function renderDocument(document: Printable): string {
  const { copies = [''], mark, content } = document;
  return render(
    <>
      {mark && <p class="mark">{mark.toUpperCase()}</p>}
      {copies.map((copy) => (
        <section class="copy">
          <header>{letterhead(document, copy)}</header>
          {content}
        </section>
      ))}
    </>,
  );
}

function fileOf(name: string, body: string, foot: string): Download {
  const page = (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>{name}</title>
        <style dangerouslySetInnerHTML={{ __html: fontRulesFor(body) + foot + STYLE_SHEET }} />
      </head>
      <body dangerouslySetInnerHTML={{ __html: body }} />
    </html>
  );
  return {
    fileName: `${name.slice(0, 60).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')}.html`,
    mimeType: 'text/html',
    encoding: 'utf8',
    content: `<!doctype html>${render(page)}`,
  };
}

export function printDocument(document: Printable): Download {
  const { title, number, name = number ?? title, copies = [''] } = document;
  // CSS counts the pages of the whole file, which would mislead someone who holds one of its copies.
  return fileOf(
    name,
    renderDocument(document),
    pageFoot(present([title, number]).join(' '), copies.length === 1),
  );
}

/** A foot or a mark would be on every page of the file, so it has no foot, and its documents must have no mark. */
export function joinDocuments(name: string, rendered: string[]): Download {
  return fileOf(name, rendered.join(''), '');
}
