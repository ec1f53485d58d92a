// The app as a finished web bundle, for tests and benchmarks in Chromium.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import express, { Router } from 'express';
import { BROWSER_PROJECT, runExpo } from './expo.ts';

const WEB_BUILD = join(BROWSER_PROJECT, 'dist');

/** The app with stand-ins, unless another project is named. */
export async function buildWebApp(project = BROWSER_PROJECT): Promise<void> {
  // Each worker would warm Babel up afresh, and the other suites are using the other cores.
  const args = ['export', '--platform', 'web', '--max-workers', '1'];
  const [code] = (await once(runExpo(project, args, {}, ['ignore', 'ignore', 'inherit']), 'exit')) as [
    number,
  ];
  if (code !== 0) throw new Error('The web bundle did not build.');
}

export function webAppRouter(): Router {
  return Router().use(express.static(WEB_BUILD), (_request, response) =>
    response.sendFile('index.html', { root: WEB_BUILD }),
  );
}

/** CHROMIUM_PATH, or else the Chromium or Chrome on the PATH. The headless shell comes first, as it is quicker. */
export function chromiumPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].flatMap(
    (name) => folders.map((folder) => join(folder, name)),
  );
  const path = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!path) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return path;
}
