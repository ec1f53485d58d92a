// The drawing of a QR code, for an SVG on paper or on a screen.
import { create } from 'qrcode';

/** The quiet border that scanners need. */
const BORDER = 4;

/** The dark squares, each one unit wide, on a light square of this `side`. */
export function qrDrawing(text: string): { side: number; path: string } {
  const { size, data } = create(text).modules;
  const squares = [...data].map((dark, index) =>
    dark ? `M${BORDER + (index % size)} ${BORDER + Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { side: size + 2 * BORDER, path: squares.join('') };
}
