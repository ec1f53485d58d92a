// The key by which the gateway knows a business.
import type { CardSettings } from '@pedhi/core/api/billing/card-links';
import { gatewayKeys } from '../../../db/schema/card-links.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { sealKey, unsealKey } from './secrets.ts';

/** A business that has entered a key never falls back to the server's, which would send its money elsewhere. */
export async function merchantKeyOf({
  db,
  services,
  business,
}: Scope): Promise<{ key?: string; savedAt: string | null }> {
  const [own] = await db.select().from(gatewayKeys);
  if (!own) return { key: services.settings.GATEWAY_KEY, savedAt: null };
  return { key: unsealKey(services, business.id, own.sealedKey), savedAt: own.savedAt };
}

export async function cardSettingsOf(scope: Scope): Promise<CardSettings> {
  const { key, savedAt } = await merchantKeyOf(scope);
  const serverHasGateway = scope.services.gateway !== null;
  return { serverHasGateway, keySavedAt: savedAt, ready: serverHasGateway && key !== undefined };
}

export async function setMerchantKey(scope: Scope, key: string | null): Promise<CardSettings> {
  const { db, services, business, now } = scope;
  if (key) {
    const saved = { sealedKey: sealKey(services, business.id, key), savedAt: now };
    await db
      .insert(gatewayKeys)
      .values(saved)
      .onConflictDoUpdate({ target: gatewayKeys.businessId, set: saved });
  } else {
    await db.delete(gatewayKeys);
  }
  await audit(scope, { action: 'settings_changed', subject: 'cardSettings' });
  return cardSettingsOf(scope);
}
