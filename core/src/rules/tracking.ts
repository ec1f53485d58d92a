// When a position is worth a ping, how old a point may be, and how far apart two points are.
import type { Moment } from './calendar.ts';

export interface Point {
  lat: number;
  lng: number;
}

export interface Fix extends Point {
  accuracyM: number;
  at: Moment;
}

export const PINGS_KEPT_DAYS = 90;

const PING_EVERY_MS = 5 * 60_000;
const PING_EVERY_METRES = 200;
const STALE_AFTER_MS = 15 * 60_000;
const EARTH_RADIUS_METRES = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

export function metresBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The fixes that come 5 minutes or 200 m after the one kept before. No phone offers that "or" by itself. */
export function fixesWorthKeeping(lastKept: Fix | null, fixes: readonly Fix[]): Fix[] {
  const kept: Fix[] = [];
  let last = lastKept;
  for (const fix of [...fixes].sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    if (last) {
      const elapsed = Date.parse(fix.at) - Date.parse(last.at);
      if (elapsed <= 0 || (elapsed < PING_EVERY_MS && metresBetween(last, fix) < PING_EVERY_METRES)) continue;
    }
    kept.push(fix);
    last = fix;
  }
  return kept;
}

export function isStale(pointAt: Moment, now: Moment): boolean {
  return Date.parse(now) - Date.parse(pointAt) > STALE_AFTER_MS;
}

/** A step within the error of its two fixes is left out, or a phone lying on a counter would seem to travel. */
export function metresTravelled(trail: readonly Fix[]): number {
  let metres = 0;
  let from: Fix | undefined;
  for (const fix of trail) {
    from ??= fix;
    const step = metresBetween(from, fix);
    if (step <= from.accuracyM + fix.accuracyM) continue;
    metres += step;
    from = fix;
  }
  return Math.round(metres);
}

export function hasPin<Place extends { lat: number | null; lng: number | null }>(
  place: Place,
): place is Place & Point {
  return place.lat !== null && place.lng !== null;
}
