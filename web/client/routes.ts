// The app's routes, with each screen in a file of its own that is fetched when it is first needed.
import type { SessionStore } from '@/src/auth/session';
import type { Routes } from '@/src/start';

const FETCH_AFTER_MS = 5000;

// The router reads a layout's settings at once, so layouts come with the first load.
const layouts = require.context('../../frontend/app', true, /_layout\.tsx$/);
const screens = require.context('../../frontend/app', true, /(?<!_layout)\.tsx$/, 'lazy');

export const routes: Routes = Object.assign(
  (file: string) => (file.endsWith('_layout.tsx') ? layouts : screens)(file),
  { id: screens.id, resolve: screens.resolve, keys: () => [...layouts.keys(), ...screens.keys()].sort() },
);

/** Fetches the other screens once someone is at work, so that they open with no connection or after an upgrade. */
export function fetchScreensLater(session: SessionStore): void {
  // Someone who has asked their browser to save data gets only the screens that they open.
  if ((navigator as { connection?: { saveData?: boolean } }).connection?.saveData) return;
  async function fetchAll(): Promise<void> {
    for (const file of screens.keys()) await screens(file);
  }
  const stop = session.subscribe(({ business }) => {
    if (!business) return;
    stop();
    // A screen that fails to come now is fetched when it is opened.
    setTimeout(() => void fetchAll().catch(() => {}), FETCH_AFTER_MS);
  });
}
