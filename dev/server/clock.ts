// A clock that demo data and tests can move.
import type { Moment } from '@pedhi/core/rules/calendar';

export interface MovableClock {
  now: () => Moment;
  /** Stops the clock at a moment, or with null returns it to the real time. */
  set(moment: string | null): void;
}

export function movableClock(): MovableClock {
  let stoppedAt: string | null = null;
  return {
    now: () => new Date(stoppedAt ?? Date.now()).toISOString(),
    set: (moment) => void (stoppedAt = moment),
  };
}
