// Where the phone is.
import type { Fix } from '@pedhi/core/rules/tracking';

/** `askable` will show the system's prompt. `denied` and `switched_off` take a trip to the phone's settings. */
export type LocationAccess = 'granted' | 'askable' | 'denied' | 'switched_off';

/** What Android shows for as long as it tracks. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationService {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  ask(): Promise<LocationAccess>;
  /** Asks to show the tracking notice, where that needs permission. Tracking works without it, so it never throws. */
  askToShowNotice(): Promise<void>;
  /** Opens whichever setting stands in the way. */
  openSettings(): Promise<void>;
  /** Null when no fix comes soon. */
  currentFix(): Promise<Fix | null>;
  /** Frequent fixes, with the screen off too. False when they could not be started. */
  startUpdates(notice: TrackingNotice): Promise<boolean>;
  stopUpdates(): Promise<void>;
  /** There is one listener. The system keeps the app awake until its promise settles. */
  onFixes(listener: (fixes: Fix[]) => Promise<void>): void;
}
