// The secrets of card links, all derived from APP_SECRET: the seal on merchant keys, and what signs notices.
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import type { LinkReport } from '@pedhi/core/api/billing/card-links';
import type { Services } from '../../../services.ts';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function derive({ settings }: Services, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', settings.APP_SECRET, '', purpose, 32));
}

export function sealKey(services: Services, businessId: string, key: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, derive(services, `merchant key ${businessId}`), nonce);
  return Buffer.concat([nonce, cipher.update(key), cipher.final(), cipher.getAuthTag()]);
}

/** Undefined when APP_SECRET has changed since the key was sealed. */
export function unsealKey(services: Services, businessId: string, sealed: Buffer): string | undefined {
  const nonce = sealed.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(CIPHER, derive(services, `merchant key ${businessId}`), nonce);
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return undefined;
  }
}

/** Each link has its own secret, so a notice is good for that link alone and outlives a change of merchant key. */
export function noticeSecret(services: Services, businessId: string, paymentId: string): string {
  return derive(services, `card notice ${businessId} ${paymentId}`).toString('hex');
}

export function signReport(secret: string, { id, status, amount }: LinkReport): string {
  return createHmac('sha256', secret).update(`${id}.${status}.${amount}`).digest('hex');
}

export function isSigned(secret: string, report: LinkReport, signature: string): boolean {
  const expected = Buffer.from(signReport(secret, report));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
