// Runs the queue and the copy for one user in one business.
import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useApi } from '@/src/api/use-api';
import { SessionContext, useMember } from '@/src/auth/use-session';
import { useDevice } from '@/src/device/device';
import { createSync, type Sync } from './sync';

const SyncContext = createContext<Sync>(null as never);

export function useSync(): Sync {
  return use(SyncContext);
}

/** Reads that are out of sight are fetched too, or a write would vanish from them when it leaves the queue. */
async function refreshReads(queries: QueryClient): Promise<void> {
  await Promise.all([
    queries.invalidateQueries(),
    queries.refetchQueries({ type: 'inactive', predicate: ({ meta }) => meta?.saved === true }),
  ]);
}

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useTranslation();
  const { user, business } = useMember();
  const device = useDevice();
  const api = useApi();
  const session = use(SessionContext);
  const queries = useQueryClient();
  const [sync] = useState(() =>
    createSync({
      device,
      api,
      session,
      owner: { userId: user.id, businessId: business.id },
      newId: randomUUID,
      notice: () => ({ title: i18n.t('tracking:noticeTitle'), body: i18n.t('tracking:noticeBody') }),
      refreshReads: () => refreshReads(queries),
    }),
  );

  // A new role or app changes what is fetched ahead.
  const duties = `${business.role} ${business.apps.join()}`;
  useEffect(() => sync.start(), [sync, duties]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sync.resume());
    return () => subscription.remove();
  }, [sync]);

  return <SyncContext value={sync}>{children}</SyncContext>;
}
