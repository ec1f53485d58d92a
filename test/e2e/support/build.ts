// Builds the web app and the phone app's browser twin once for all tests.
// REUSE_BUILD=1 keeps the last ones, when only tests or the server changed.
import { BROWSER_PROJECT, WEB_PROJECT } from '../../../dev/server/expo.ts';
import { buildWebApp } from '../../../dev/server/web-build.ts';

export default async function build() {
  if (process.env.REUSE_BUILD) return;
  // In turn, because the second finds most of its files in Metro's cache.
  await buildWebApp(WEB_PROJECT);
  await buildWebApp(BROWSER_PROJECT);
}
