import { create } from 'qrcode';
import { expect, test } from 'vitest';
import { qrDrawing } from '../src/rules/qr-code.ts';

test('the drawing darkens exactly the squares of its code, inside a border of four', () => {
  const text = 'upi://pay?pa=asha@okbank&pn=आशा&am=118.00';
  const { size, data } = create([{ mode: 'byte', data: Buffer.from(text) }]).modules;
  const { side, path } = qrDrawing(text);
  const drawn = new Uint8Array(size * size);
  for (const [, x, y, width] of path.matchAll(/M(\d+) (\d+)h(\d+)v1h-\3z/g)) {
    const start = (Number(y) - 4) * size + Number(x) - 4;
    drawn.fill(1, start, start + Number(width));
  }
  expect([side, drawn]).toEqual([size + 8, data]);
});
