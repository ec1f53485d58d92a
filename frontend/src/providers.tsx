// Hands the runtime, theme and language to every screen, once the saved session has been read.
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { ApiContext } from './api/use-api';
import { SessionContext } from './auth/use-session';
import { DeviceContext } from './device/device';
import { LanguageContext } from './i18n/use-format';
import type { Runtime } from './runtime';
import { PALETTES } from './theme/tokens';
import { FontScaleContext } from './theme/use-text-scale';
import { ThemeContext } from './theme/use-theme';

const RETRY_MS = 1000;

export function Providers({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement | null {
  const { device, session, api, queries, translations } = runtime;
  const { restored, restore, theme, language } = useStore(session);
  const { fontScale } = useWindowDimensions();
  const [failures, setFailures] = useState(0);
  useEffect(() => {
    // A locked keychain refuses the read, which must not sign anyone out.
    if (!restored) restore().catch(() => setTimeout(() => setFailures(failures + 1), RETRY_MS));
  }, [restored, restore, failures]);

  if (!restored) return null;
  return (
    <DeviceContext value={device}>
      <SessionContext value={session}>
        <ApiContext value={api}>
          <QueryClientProvider client={queries}>
            <I18nextProvider i18n={translations}>
              <LanguageContext value={language}>
                <FontScaleContext value={fontScale}>
                  <ThemeContext value={PALETTES[theme]}>{children}</ThemeContext>
                </FontScaleContext>
              </LanguageContext>
            </I18nextProvider>
          </QueryClientProvider>
        </ApiContext>
      </SessionContext>
    </DeviceContext>
  );
}
