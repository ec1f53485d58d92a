// Shows a planned import: how the file was read, and what each row would do. It knows only a kind's declared columns.
import { createHash } from 'node:crypto';
import type {
  FileColumn,
  FileLayout,
  ImportPreview,
  PreviewField,
  PreviewRow,
} from '@pedhi/core/api/import-preview';
import { formatRupees } from '@pedhi/core/rules/money';
import { eachInBatches } from '../../../batches.ts';
import { shortened, textOf } from './cell-text.ts';
import type { Column } from './columns.ts';
import { MOST_LISTED } from './findings.ts';
import { labelOf } from './labels.ts';
import type { Step } from './plan.ts';
import type { Entry, Reading } from './reading.ts';
import type { Row } from './table.ts';

type AnyStep = Step<{ id: string }, unknown>;
type Shown = Pick<Column<unknown, never>, 'field' | 'heading' | 'write' | 'money'>;

const LONGEST_VALUE = 200;
const LONGEST_EXAMPLE = 60;
const EXAMPLE_ROWS = 200;
const MOST_LIKE = 5;
/** A list's first columns are those that tell its records apart. */
const TELLING_COLUMNS = 6;

function valueIn({ write, money }: Shown, record: object): string {
  const cell = write?.(record as never) ?? '';
  if (typeof cell !== 'number') return String(cell);
  if (Number.isNaN(cell)) return '';
  return money ? formatRupees(Math.round(cell * 100)) : String(cell);
}

const resultOf = ({ before, after }: AnyStep): object => ({ ...before, ...(after as object) });

/** The id of a new record is drawn afresh each time, and says nothing to a person. */
const comparable = (columns: Shown[]): Shown[] =>
  columns.filter(({ write, field }) => write && field !== 'id');

/** Every value that the step would write, beside the one that it replaces. */
export function changesOf(columns: Shown[], step: AnyStep): NonNullable<PreviewRow['changes']> {
  if (!step.changes) return [];
  const result = resultOf(step);
  return comparable(columns).flatMap((column) => {
    const [from, to] = [step.before ? valueIn(column, step.before) : '', valueIn(column, result)];
    return from === to ? [] : { heading: column.heading, from, to };
  });
}

/** The same for as long as the import would do the same. A sale meanwhile, which only moves stock, does not alter it. */
export async function fingerprintOf(columns: Shown[], steps: Map<number, AnyStep>): Promise<string> {
  const hash = createHash('sha256');
  await eachInBatches([...steps], ([row, step]) => {
    if (step.changes) hash.update(JSON.stringify([row, step.before?.id, changesOf(columns, step)]));
  });
  return hash.digest('base64url');
}

/** One column for each field that the file or a person gives, or that a row lacks. The first always names the row. */
async function shownColumns<Fields>(
  reading: Reading<Fields>,
  lacking: Map<string, number>,
): Promise<Column<Fields, never>[]> {
  const fields = new Set(reading.placed.map(({ column }) => column.field));
  await eachInBatches(reading.entries, ({ given, flawed }) => {
    for (const field of [...Object.keys(given), ...flawed]) fields.add(field);
  });
  return reading.columns.filter(
    ({ field, heading }, index, all) =>
      index === 0 ||
      (field !== 'id' &&
        all.findIndex((other) => other.field === field) === index &&
        (fields.has(field) || lacking.has(heading))),
  );
}

function fileColumns<Fields>({ table, placed, passedOver }: Reading<Fields>): FileColumn[] {
  const rows = table.rows.filter(({ skipped }) => !skipped).slice(0, EXAMPLE_ROWS);
  return table.headings.flatMap((heading, index) => {
    const example = textOf(rows.find(({ cells }) => textOf(cells[index]))?.cells[index]);
    if (!heading && !example) return [];
    const readAs = placed.find((at) => at.index === index)?.column.heading ?? null;
    return {
      index,
      heading,
      example: shortened(example, LONGEST_EXAMPLE),
      readAs,
      passedOverFor: passedOver.get(index),
    };
  });
}

function fieldsOf<Fields>(
  { columns, language }: Reading<Fields>,
  lacking: Map<string, number>,
): PreviewField[] {
  return columns.map(({ field, heading, options, repeats = false, unique }, index) => ({
    heading,
    label: labelOf(heading, language),
    options: options?.map((value) => ({ value, label: labelOf(value, language) })),
    repeats,
    takesValue:
      !unique && field !== 'id' && index > 0 && columns.findIndex((each) => each.field === field) === index,
    lacking: lacking.get(heading) ?? 0,
  }));
}

/** Where the list is in the file, and what each column was read as. */
export function layoutOf<Fields>(reading: Reading<Fields>, lacking = new Map<string, number>()): FileLayout {
  const { table, findings, language } = reading;
  return {
    sheets: table.sheets,
    sheet: table.sheet,
    headingRow: table.headingRow,
    topRows: table.top.flatMap((cells, index) => {
      const text = shortened(cells.filter(Boolean).join(' · '), LONGEST_VALUE);
      return text ? { row: index + 1, text } : [];
    }),
    problems: findings.ofFile.map(({ row, message }) =>
      table.headings.length > 0 ? message : `${labelOf('Row', language)} ${row}: ${message}`,
    ),
    columns: fileColumns(reading),
    fields: fieldsOf(reading, lacking),
  };
}

/** `steps` are by row, and leave out the rows that have errors. */
export async function previewOf<Fields>(
  reading: Reading<Fields>,
  steps: Map<number, AnyStep>,
): Promise<ImportPreview> {
  const { table, columns, findings, language, upload } = reading;
  const lacking = new Map<string, number>();
  for (const { lacks } of findings.ofRows.values())
    for (const heading of lacks) lacking.set(heading, (lacking.get(heading) ?? 0) + 1);
  const shown = await shownColumns(reading, lacking);
  const telling = comparable(columns).slice(0, TELLING_COLUMNS);
  const entries = new Map<number, Entry<Fields>>(reading.entries.map((entry) => [entry.row, entry]));
  const brief = (text: string): string =>
    text.length > LONGEST_VALUE ? shortened(text, LONGEST_VALUE) : text;
  const some = <Item>(items: Item[] | undefined): Item[] | undefined => (items?.length ? items : undefined);
  let wrongRows = 0;

  /** A field that is spread over columns, as dues are over Debit and Credit, shows all of their cells. */
  const typedIn = (row: Row, { field, heading }: Shown): string =>
    upload.choices?.cells?.[row.row]?.[heading] ??
    columns.reduce((earlier, column) => {
      const text = column.field === field && reading.typed(row, column);
      return text ? (column.showAfter?.(earlier, text) ?? `${earlier} ${text}`).trim() : earlier;
    }, '');

  function savedRow(row: Row, step: AnyStep): PreviewRow {
    const result = resultOf(step);
    const changes = step.before && changesOf(columns, step);
    return {
      row: row.row,
      status: !step.before ? 'new' : step.changes ? 'changed' : 'same',
      values: shown.map((column) => brief(column.write ? valueIn(column, result) : typedIn(row, column))),
      changes: some(changes?.map(({ heading, from, to }) => ({ heading, from: brief(from), to: brief(to) }))),
      notes: some(findings.ofRows.get(row.row)?.notes),
      matchId: step.before?.id,
    };
  }

  /** Past the errors that are listed in full, a row gives only its first, which keeps the reply near the file's size. */
  function unsavedRow(row: Row): PreviewRow {
    const { problems = [], lacks = [] } = findings.ofRows.get(row.row) ?? {};
    const isWrong = findings.isWrong(row.row);
    if (isWrong) wrongRows += 1;
    return {
      row: row.row,
      status: isWrong && !upload.choices?.leaveOutErrors ? 'error' : 'left_out',
      values: shown.map((column) => brief(typedIn(row, column))),
      problems: some(
        problems
          .filter(({ heading = '' }) => !lacks.includes(heading))
          .slice(0, wrongRows > MOST_LISTED ? 1 : undefined)
          .map(({ heading, message }) => ({ heading, message })),
      ),
      lacks: some(lacks),
      notes:
        row.skipped && !entries.has(row.row)
          ? [row.skipped[language]]
          : isWrong
            ? undefined
            : some(findings.ofRows.get(row.row)?.notes),
    };
  }

  const rows: PreviewRow[] = [];
  if (findings.ofFile.length === 0)
    await eachInBatches(table.rows, (row) => {
      const step = steps.get(row.row);
      const like = entries
        .get(row.row)
        ?.like?.slice(0, MOST_LIKE)
        .map((record) => ({
          id: record.id,
          label: telling.flatMap((column) => valueIn(column, record) || []).join(' · '),
        }));
      rows.push({ ...(step ? savedRow(row, step) : unsavedRow(row)), like: some(like) });
    });

  return {
    fingerprint: await fingerprintOf(columns, steps),
    ...layoutOf(reading, lacking),
    shown: shown.map(({ heading }) => heading),
    rows,
  };
}
