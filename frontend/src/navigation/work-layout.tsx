// The frame around a business's screens: a stack, with the dock under it or the sidebar beside it.
import { businessApi } from '@pedhi/core/api/businesses';
import { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Refused } from '@/src/api/client';
import { useRead } from '@/src/api/use-read';
import { MemberContext, useMember, useSession } from '@/src/auth/use-session';
import { Column, useWide } from '@/src/components/layout';
import { PlacementContext } from '@/src/components/screen';
import { useDevice } from '@/src/device/device';
import { stopTracking } from '@/src/sync/pings';
import { SyncProvider } from '@/src/sync/sync-provider';
import { useTheme } from '@/src/theme/use-theme';
import { Dock } from './dock';
import { entryFor, useMenu } from './menu';
import { Sidebar } from './sidebar';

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
  const { solid } = useTheme();
  const wide = useWide();
  const entries = useMenu();
  const inMenu = (name: string): boolean => entries.some(({ route }) => route === name);
  const Menu = wide ? Sidebar : Dock;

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
      layout={({ state, navigation, children }) => {
        // Home stays at the foot of the stack, so the phone's back button always leads there.
        const home = state.routes.find(({ name }) => name === 'index') ?? { name: 'index' };
        const opened = state.routes.find(({ name }) => name !== 'index');
        const open = (name: string): void => {
          const routes =
            name === 'index' ? [home] : [home, opened?.name === name && !opened.params ? opened : { name }];
          navigation.dispatch(
            CommonActions.reset({ index: routes.length - 1, routes: routes as { name: string }[] }),
          );
        };
        return (
          <SafeAreaView
            edges={['left', 'right', 'bottom']}
            style={[styles.frame, wide && styles.wide, { backgroundColor: solid }]}
          >
            <Column role="main" gap="none" grow>
              {children}
            </Column>
            <Menu entries={entries} current={entryFor(entries, opened?.name ?? 'index')} onOpen={open} />
          </SafeAreaView>
        );
      }}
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

const styles = StyleSheet.create({ frame: { flex: 1 }, wide: { flexDirection: 'row-reverse' } });
