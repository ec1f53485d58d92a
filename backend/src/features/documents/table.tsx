// A ruled table, whose head is printed again on every page that its rows reach.
import { sumBy } from '@pedhi/core/rules/exact';
import { widthOf } from './line-breaks.ts';
import type { Block } from './pages.tsx';
import { label, type Laid, type Maybe, present, stack, words } from './parts.tsx';
import { CELL_PADDING, CONTENT_WIDTH, RULE, type TypeStyle } from './styles.ts';

export interface Column<Row> {
  head: string;
  /** The one `wide` column takes the room that the others, each as wide as its content, leave. */
  kind?: 'wide' | 'figures';
  cell: (row: Row, index: number) => string;
  /** A smaller line under the cell's text. */
  remark?: (row: Row) => string;
}

const WIDEST_CONTENT = 120;
const ACROSS = 2 * CELL_PADDING.across;

function widthsOf<Row>(columns: Column<Row>[], rows: Row[]): number[] {
  const needed = columns.map(({ head, kind, cell }) => {
    if (kind === 'wide') return 0;
    const widest = rows.reduce(
      (most, row, index) => Math.max(most, widthOf(cell(row, index), 'body')),
      widthOf(head.toUpperCase(), 'label'),
    );
    return Math.min(Math.ceil(widest) + 1, WIDEST_CONTENT) + ACROSS;
  });
  return needed.map((width) => width || CONTENT_WIDTH - sumBy(needed, (other) => other));
}

export function table<Row>(rows: Row[], given: Maybe<Column<Row>>[], title = ''): Block {
  const columns = present(given);
  const widths = widthsOf(columns, rows);

  function layRow(
    Cell: 'th' | 'td',
    style: TypeStyle,
    textsOf: (column: Column<Row>) => Maybe<string>[],
  ): Laid {
    const cells = columns.map((column, index) => {
      const [text, remark] = textsOf(column);
      const width = widths[index] ?? 0;
      return {
        ...stack(words(text, style), words(remark, 'faint')).lay(width - ACROSS),
        width,
        kind: column.kind,
      };
    });
    return {
      height: Math.max(...cells.map(({ height }) => height)) + 2 * CELL_PADDING.down + RULE,
      view: (
        <tr>
          {cells.map(({ view, width, kind }) => (
            <Cell class={kind} style={Cell === 'th' ? { width } : undefined}>
              {view}
            </Cell>
          ))}
        </tr>
      ),
    };
  }

  const caption = label(title).lay(CONTENT_WIDTH);
  const head = layRow('th', 'label', (column) => [column.head.toUpperCase()]);
  return {
    headHeight: caption.height + head.height,
    rows: rows.map((row, index) =>
      layRow('td', 'body', ({ cell, remark }) => [cell(row, index), remark?.(row)]),
    ),
    frame: (body) => (
      <>
        {caption.view}
        <table>
          <thead>{head.view}</thead>
          <tbody>{body}</tbody>
        </table>
      </>
    ),
  };
}
