// A view-only map, which fills its parent and shows all that it is given.
import type { Point } from '@pedhi/core/rules/tracking';
import type { ComponentType } from 'react';
import type { Tone } from '@/src/theme/tokens';

export interface MapPin extends Point {
  id: string;
  title: string;
  caption?: string;
  /** Its place in an order of visiting. */
  number?: number;
  tone?: Tone;
}

export interface OutletMapProps {
  pins: MapPin[];
  path: Point[];
}

export type OutletMap = ComponentType<OutletMapProps>;

/** A centre, and how many degrees show around it in each direction together. */
export interface MapView extends Point {
  latSpan: number;
  lngSpan: number;
}

// About 400 m, so that a lone pin has streets around it.
const NARROWEST_SPAN = 0.004;
const MARGIN = 1.4;

export function viewOf({ pins, path }: OutletMapProps): MapView {
  const extent = (axis: keyof Point): [middle: number, span: number] => {
    const values = [...pins, ...path].map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max((high - low) * MARGIN, NARROWEST_SPAN)];
  };
  const [lat, latSpan] = extent('lat');
  const [lng, lngSpan] = extent('lng');
  return { lat, lng, latSpan, lngSpan };
}
