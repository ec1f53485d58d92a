// Sets up what an app needs from the moment it is installed.
import type { AppKey } from '@pedhi/core/rules/apps';
import type { Scope } from '../db/scope.ts';

export async function prepareApp(_scope: Scope, _appKey: AppKey): Promise<void> {}
