// The server's settings, read from the environment. Each missing or wrong one is named at start.
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function isLoopback(address: string): boolean {
  return LOOPBACK.test(new URL(address).hostname);
}

const webAddress = z
  .url({ protocol: /^https?$/, abort: true, error: 'must be an http or https address' })
  .refine(
    (address) => address.startsWith('https:') || isLoopback(address),
    'must use https unless it is on this machine',
  )
  .transform((address) => address.replace(/\/+$/, ''));

const count = z.coerce.number('must be a number').int().positive();

// Express would take a count of hops, such as "1", for the address 0.0.0.1 and trust no one.
const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environment = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  DATABASE_POOL_SIZE: count.default(10),
  PUBLIC_URL: webAddress,
  APP_SECRET: z.string().min(16, 'must have at least 16 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(4000),
  RATE_LIMIT_PER_MINUTE: count.default(3000),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must be addresses, ranges such as 10.0.0.0/8, loopback, linklocal or uniquelocal, separated by commas',
    )
    .default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  SMS_URL: webAddress.optional(),
  SMS_KEY: z.string().optional(),
  GATEWAY_URL: webAddress.optional(),
  GATEWAY_KEY: z.string().optional(),
  APPLE_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().default('app.pedhi.mobile'),
  ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(
      z.array(
        z
          .string()
          .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be SHA-256 fingerprints, separated by commas'),
      ),
    )
    .default([]),
});

export type Settings = z.output<typeof environment>;

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value?.trim()));
  const result = environment.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `The setting ${name} is wrong: ${message}.` : `The setting ${name} is missing.`;
  });
  throw new Error(faults.join('\n'));
}
