// The stack of a business's screens, and the member whom they serve.
import { businessApi } from '@pedhi/core/api/businesses';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useMemo } from 'react';
import { Refused } from '@/src/api/client';
import { useRead } from '@/src/api/use-read';
import { MemberContext, useMember, useSession } from '@/src/auth/use-session';
import { PlacementContext } from '@/src/components/screen';
import { useDevice } from '@/src/device/device';
import { stopTracking } from '@/src/sync/pings';
import { SyncProvider } from '@/src/sync/sync-provider';
import { useMenu } from './menu';
import { MenuFrame } from './menu-frame';

/** Keeps the saved role, apps and settings as the server has them. Someone who was removed is no longer tracked. */
function useFreshBusiness(): void {
  const remember = useSession((session) => session.remember);
  const device = useDevice();
  const { id } = useMember().business;
  const { data, failure } = useRead(businessApi.getBusiness, {});
  useEffect(() => {
    if (data) void remember({ business: data });
    if (failure instanceof Refused && failure.code === 'not_a_member')
      void Promise.all([stopTracking(device, id), remember({ business: null })]);
  }, [data, failure, remember, device, id]);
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
  const member = useMemo(() => user && business && { user, business }, [user, business]);
  if (!member) return null;
  return (
    <MemberContext value={member} key={`${member.user.id} ${member.business.id}`}>
      <SyncProvider>
        <WorkStack />
      </SyncProvider>
    </MemberContext>
  );
}
