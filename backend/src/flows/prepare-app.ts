// Sets up what an app needs from the moment it is installed.
import type { AppKey } from '@pedhi/core/rules/apps';
import type { Scope } from '../db/scope.ts';
import { openStore } from '../features/store/store/settings.ts';

export async function prepareApp(scope: Scope, appKey: AppKey): Promise<void> {
  if (appKey === 'ecommerce') await openStore(scope);
}
