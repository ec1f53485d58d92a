// The files by which phones tie passkeys to this server. Each is empty until its app is named in the settings.
import { Router } from 'express';
import type { Services } from '../../../services.ts';

export function wellKnownRouter({ settings }: Services): Router {
  const { APPLE_APP_ID, ANDROID_PACKAGE, ANDROID_FINGERPRINTS } = settings;
  const androidApp = {
    relation: ['delegate_permission/common.get_login_creds', 'delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_FINGERPRINTS,
    },
  };
  return Router()
    .get('/apple-app-site-association', (_request, response) => {
      response.json({ webcredentials: { apps: APPLE_APP_ID ? [APPLE_APP_ID] : [] } });
    })
    .get('/assetlinks.json', (_request, response) => {
      response.json(ANDROID_FINGERPRINTS.length > 0 ? [androidApp] : []);
    });
}
