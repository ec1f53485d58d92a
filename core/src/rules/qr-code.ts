// The drawing of a QR code, for an SVG on paper or on a screen.
import { create } from 'qrcode';

/** The quiet border that scanners need. */
const BORDER = 4;

/** The runs of dark squares, each square one unit wide, on a light square of this `side`. */
export function qrDrawing(text: string): { side: number; path: string } {
  // Given text, the library searches for its shortest coding, which for a signed token takes four times as long.
  const { size, data } = create([{ mode: 'byte', data: new TextEncoder().encode(text) }]).modules;
  let path = '';
  for (let row = 0; row < size; row++) {
    const squares = data.subarray(row * size, (row + 1) * size).join('');
    for (const { index, 0: dark } of squares.matchAll(/1+/g))
      path += `M${BORDER + index} ${BORDER + row}h${dark.length}v1h-${dark.length}z`;
  }
  return { side: size + 2 * BORDER, path };
}
