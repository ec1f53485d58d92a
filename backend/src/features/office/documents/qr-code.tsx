// A QR code as inline SVG, with the quiet border that scanners need.
import type { VNode } from 'preact';
import qrcode from 'qrcode';

const BORDER = 4;

export function QrCode({ text, label }: { text: string; label: string }): VNode {
  const { size, data } = qrcode.create(text).modules;
  const squares = [...data].map((dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  const side = size + 2 * BORDER;
  return (
    <svg
      class="qr"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${side} ${side}`}
      shape-rendering="crispEdges"
    >
      <rect width={side} height={side} fill="#fff" />
      <path transform={`translate(${BORDER} ${BORDER})`} d={squares.join('')} />
    </svg>
  );
}
