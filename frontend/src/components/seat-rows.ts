// Decides which of a list's views draws which record.

export interface Seat<Row> {
  number: number;
  key: string;
  row: Row;
  spare: boolean;
}

/** A record keeps its seat for as long as it stays. A new one takes a spare seat before another is made. */
export function seatRows<Row>(seats: Seat<Row>[], rows: Map<string, Row>): Seat<Row>[] {
  const free = seats.filter(({ key }) => !rows.has(key));
  let made = seats.length;
  const taken = [...rows].map(([key, row]) => {
    const seat = seats.find((held) => held.key === key) ?? free.shift();
    return { number: seat?.number ?? (made += 1), key, row, spare: false };
  });
  return [...taken, ...free.map((seat) => ({ ...seat, spare: true }))];
}
