// A QR code as inline SVG, with the quiet border that scanners need.
import { qrDrawing } from '@pedhi/core/rules/qr-code';
import type { VNode } from 'preact';

export function QrCode({ text, label }: { text: string; label: string }): VNode {
  const { side, path } = qrDrawing(text);
  return (
    <svg
      class="qr"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${side} ${side}`}
      shape-rendering="crispEdges"
    >
      <rect width={side} height={side} fill="#fff" />
      <path d={path} />
    </svg>
  );
}
