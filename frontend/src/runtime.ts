// The app's long-lived parts, made once from the device it is handed.
import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { type Api, createApi } from './api/client';
import { createQueryClient } from './api/saved-reads';
import { createSession, type SessionStore } from './auth/session';
import type { Device } from './device/device';
import { createI18n } from './i18n/i18n';
import { stopTracking } from './sync/pings';

export interface Runtime {
  device: Device;
  session: SessionStore;
  api: Api;
  queries: QueryClient;
  translations: i18n;
}

export function createRuntime(device: Device): Runtime {
  const session = createSession(device);
  const translations = createI18n();
  session.subscribe(
    ({ language }) => language !== translations.language && void translations.changeLanguage(language),
  );
  session.subscribe(({ removedFrom }, before) => {
    if (removedFrom && !before.removedFrom) void stopTracking(device, removedFrom.id);
  });
  return {
    device,
    session,
    translations,
    api: createApi(device.serverUrl, session, device.isBrowser),
    queries: createQueryClient(device.storage, session),
  };
}
