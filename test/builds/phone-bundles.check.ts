import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { PHONE_PROJECT } from '../../dev/server/expo.ts';
import { DEV_ONLY } from './dev-only.ts';
import { expo } from './support.ts';

test("the Android and iOS bundles build, with the phone's own services and no stand-in or test login", async () => {
  // Compiling to bytecode takes minutes, so it waits for a release. Hermes ships no compiler for Arm Linux.
  const compiles = process.env.RELEASE && !(process.platform === 'linux' && process.arch === 'arm64');
  const plain = compiles ? [] : ['--no-bytecode', '--no-minify'];
  await expo(
    PHONE_PROJECT,
    ['export', '--platform', 'android', '--platform', 'ios', '--max-workers', '1', ...plain],
    {
      NODE_ENV: 'production',
    },
  );
  for (const platform of ['android', 'ios']) {
    const folder = `${PHONE_PROJECT}/dist/_expo/static/js/${platform}`;
    const bundle = readdirSync(folder)
      .map((name) => readFileSync(`${folder}/${name}`, 'latin1'))
      .join();
    expect(['ExpoSecureStore', 'stored_rows', ...DEV_ONLY].filter((text) => bundle.includes(text))).toEqual([
      'ExpoSecureStore',
      'stored_rows',
    ]);
  }
});
