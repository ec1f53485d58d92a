import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { buildServer } from '../../dev/server/shipped-server.ts';
import { DEV_ONLY } from './dev-only.ts';

beforeAll(buildServer);

test('the shipped server holds no stand-in or test login', () => {
  const code = readdirSync('backend/dist')
    .map((name) => readFileSync(`backend/dist/${name}`, 'utf8'))
    .join();
  expect(['/auth/codes', ...DEV_ONLY].filter((text) => code.includes(text))).toEqual(['/auth/codes']);
});

test('the shipped server names each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, ['backend/dist/main.js'], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
    'DATABASE_URL',
    'PUBLIC_URL',
    'APP_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
  ]);
});
