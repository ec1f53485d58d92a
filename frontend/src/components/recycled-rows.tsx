// A few rows, one under another. The views of those that a search drops are hidden, and kept for its next matches.
import { Activity, memo, type ReactElement, useState } from 'react';
import { seatRows, type Seat } from './seat-rows';

interface RowProps<Item> {
  item: Item;
  renderRow: (item: Item) => ReactElement;
}

function PlainRow<Item>({ item, renderRow }: RowProps<Item>): ReactElement {
  return renderRow(item);
}
const Row = memo(PlainRow) as typeof PlainRow;

interface RecycledRowsProps<Item> extends Pick<RowProps<Item>, 'renderRow'> {
  /** Undefined leaves the rows as they are. */
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
}

export function RecycledRows<Item>(props: RecycledRowsProps<Item>): ReactElement[] {
  const { items, keyOf, renderRow } = props;
  const [last, setLast] = useState<{ props?: typeof props; seats: Seat<RowProps<Item>>[] }>({ seats: [] });
  if (items && last.props !== props) {
    const rows = new Map(items.map((item) => [keyOf(item), { item, renderRow }]));
    setLast({ props, seats: seatRows(last.seats, rows) });
  }
  return last.seats.map(({ number, row, spare }) => (
    <Activity key={number} mode={spare ? 'hidden' : 'visible'}>
      <Row {...row} />
    </Activity>
  ));
}
