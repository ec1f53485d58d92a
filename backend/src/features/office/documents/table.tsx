// A ruled table. On a phone each row becomes a list of its cells, each under the name of its column.
import { label, type Maybe, type Part, present, words } from './parts.tsx';

export interface Column<Row> {
  head: string;
  /** The one `wide` column takes the room that the others, each as wide as its content, leave. */
  kind?: 'wide' | 'figures' | 'serial';
  cell: (row: Row, index: number) => string;
  /** A smaller line under the cell's text. */
  remark?: (row: Row) => string;
}

/** For a printer that lays each row out by itself. A column fits its longest text, with a letter to spare. */
function columnWidths<Row>(rows: Row[], columns: Column<Row>[]): string {
  const widthOf = ({ head, kind, cell }: Column<Row>): string => {
    if (kind === 'wide') return 'minmax(12ch, 1fr)';
    const letters = rows.reduce((most, row, index) => Math.max(most, cell(row, index).length), head.length);
    return `minmax(min-content, calc(${letters + 1}ch + 12px))`;
  };
  return columns.map(widthOf).join(' ');
}

interface Look<Row> {
  /** Smaller type, and headings that wrap, for a table of many columns. */
  dense?: boolean;
  strong?: (row: Row) => boolean | undefined;
}

export function table<Row>(rows: Row[], given: Maybe<Column<Row>>[], title = '', look: Look<Row> = {}): Part {
  if (rows.length === 0) return null;
  const columns = present(given);
  return (
    <div>
      {label(title)}
      <table class={look.dense ? 'dense' : undefined} style={{ '--columns': columnWidths(rows, columns) }}>
        <thead>
          <tr>
            {columns.map(({ head, kind }) => (
              <th class={kind}>{head.toUpperCase()}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row, index) => (
            <tr class={look.strong?.(row) ? 'strong' : undefined}>
              {columns.map(({ head, kind, cell, remark }) => (
                <td class={kind} data-head={head}>
                  {cell(row, index)}
                  {words(remark?.(row), 'faint')}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
