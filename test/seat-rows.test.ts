import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seatRows } from '@/src/components/seat-rows';

test('through any run of searches a record keeps its views, and no more are made than were ever needed at once', () => {
  fc.assert(
    fc.property(fc.array(fc.shuffledSubarray([...'abcdefgh'])), (searches) => {
      let seats = [];
      let most = 0;
      for (const [step, keys] of searches.entries()) {
        const before = seats;
        seats = seatRows(before, new Map(keys.map((key) => [key, key + step])));
        most = Math.max(most, keys.length);

        expect(seats.filter(({ spare }) => !spare).map(({ row }) => row)).toEqual(
          keys.map((key) => key + step),
        );
        expect(seats).toHaveLength(most);
        expect(new Set(seats.map(({ number }) => number)).size).toBe(most);
        for (const { key, number } of before.filter(({ key }) => keys.includes(key)))
          expect(seats.filter((seat) => seat.key === key)).toMatchObject([{ number }]);
      }
    }),
  );
});
