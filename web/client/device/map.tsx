// Pins and a path drawn to scale on a grid, with no tiles.
import type { Point } from '@pedhi/core/rules/tracking';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type OutletMapProps, viewOf } from '@/src/device/map';
import { typeStyle } from '@/src/theme/fonts';
import { useTheme } from '@/src/theme/use-theme';

const METRES_PER_DEGREE = 111_195;
const WIDEST_SQUARE = 90;
const MOST_NAMED_PINS = 6;

/** The largest of 1, 2, 5, 10, 20… that is within `most`. */
function roundLength(most: number): number {
  const power = 10 ** Math.floor(Math.log10(most));
  return power * ([5, 2].find((step) => step * power <= most) ?? 1);
}

function Drawing({
  pins,
  path,
  width,
  height,
}: OutletMapProps & { width: number; height: number }): ReactElement {
  const theme = useTheme();
  const view = viewOf({ pins, path });
  const eastward = METRES_PER_DEGREE * Math.cos((view.lat * Math.PI) / 180);
  const metresPerPixel = Math.max(
    (view.lngSpan * eastward) / width,
    (view.latSpan * METRES_PER_DEGREE) / height,
  );
  const place = ({ lat, lng }: Point): [x: number, y: number] => [
    width / 2 + ((lng - view.lng) * eastward) / metresPerPixel,
    height / 2 - ((lat - view.lat) * METRES_PER_DEGREE) / metresPerPixel,
  ];
  const squareMetres = roundLength(WIDEST_SQUARE * metresPerPixel);
  const square = squareMetres / metresPerPixel;
  const lines = (length: number, line: (at: number) => string): string =>
    Array.from({ length: length / square }, (_, index) => line((index + 1) * square)).join('');
  const named = pins.filter(({ number }) => !number).length <= MOST_NAMED_PINS;

  return (
    <svg
      aria-hidden
      width={width}
      height={height}
      fontFamily={typeStyle('tab', 'en').fontFamily}
      fontSize={11}
    >
      <path
        d={lines(width, (x) => `M${x} 0V${height}`) + lines(height, (y) => `M0 ${y}H${width}`)}
        stroke={theme.hairline}
      />
      <polyline
        points={path.map(place).join(' ')}
        fill="none"
        stroke={theme.tones.info.edge}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {pins.map(({ id, title, caption, number, tone = 'accent', ...point }) => {
        const [x, y] = place(point);
        const { ink, wash } = theme.tones[tone];
        const side = x < width / 2 ? 1 : -1;
        return (
          <g key={id} transform={`translate(${x} ${y})`}>
            <title>{[title, caption].filter(Boolean).join(' · ')}</title>
            {!number && <circle r={16} fill={wash} />}
            <circle r={number ? 11 : 7} fill={ink} stroke={theme.solid} strokeWidth={2} />
            <text y={4} textAnchor="middle" fill={theme.solid}>
              {number}
            </text>
            {!number && named && (
              <text
                x={side * 13}
                y={4}
                textAnchor={side > 0 ? 'start' : 'end'}
                fill={theme.main}
                stroke={theme.solid}
                strokeWidth={3}
                paintOrder="stroke"
              >
                {title}
              </text>
            )}
          </g>
        );
      })}
      <path d={`M10 ${height - 14}v5h${square}v-5`} fill="none" stroke={theme.secondary} />
      <text x={square + 16} y={height - 8} fill={theme.secondary}>
        {squareMetres < 1000 ? `${squareMetres} m` : `${squareMetres / 1000} km`}
      </text>
    </svg>
  );
}

export function BrowserMap(props: OutletMapProps): ReactElement {
  const frame = useRef<View & HTMLElement>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  function measure(): void {
    setWidth(frame.current?.clientWidth ?? 0);
    setHeight(frame.current?.clientHeight ?? 0);
  }
  // `onLayout` alone would leave the first frame without its map.
  useLayoutEffect(measure, []);
  return (
    <View ref={frame} style={StyleSheet.absoluteFill} onLayout={measure}>
      {width > 0 && <Drawing {...props} width={width} height={height} />}
    </View>
  );
}
