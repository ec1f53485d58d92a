// The stack of a business's screens, and the member whom they serve.
import { businessApi } from '@pedhi/core/api/team/businesses';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useRead } from '@/src/api/use-read';
import { MemberContext, useSession } from '@/src/auth/use-session';
import { PlacementContext } from '@/src/components/screen';
import { SyncProvider } from '@/src/sync/sync-provider';
import { useMenu } from './menu';
import { MenuFrame } from './menu-frame';

/** Keeps the saved apps and settings as the server has them. */
function useFreshBusiness(): void {
  const remember = useSession((session) => session.remember);
  const { data } = useRead(businessApi.getBusiness, {});
  useEffect(() => {
    if (data) void remember({ business: data });
  }, [data, remember]);
}

function WorkStack(): ReactElement {
  useFreshBusiness();
  const entries = useMenu();
  const inMenu = (name: string): boolean => entries.some(({ route }) => route === name);

  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: inMenu(route.name) ? 'none' : 'slide_from_right',
      })}
      screenLayout={({ route, navigation, children }) => {
        const depth = navigation.getState().routes.findIndex(({ key }) => key === route.key);
        return (
          <PlacementContext value={inMenu(route.name) && depth <= 1 ? 'top' : 'pushed'}>
            {children}
          </PlacementContext>
        );
      }}
      layout={(stack) => <MenuFrame {...stack} entries={entries} />}
    />
  );
}

export function WorkLayout(): ReactElement | null {
  const user = useSession((session) => session.user);
  const business = useSession((session) => session.business);
  const accessVersion = useSession((session) => session.accessVersion);
  const member = useMemo(() => user && business && { user, business }, [user, business]);
  if (!member) return null;
  return (
    <MemberContext value={member} key={`${member.user.id} ${member.business.id} ${accessVersion}`}>
      <SyncProvider>
        <WorkStack />
      </SyncProvider>
    </MemberContext>
  );
}
