// The dock under the stack of screens, or the sidebar beside it.
import {
  CommonActions,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, useWide } from '@/src/components/layout';
import { useTheme } from '@/src/theme/use-theme';
import { Dock } from './dock';
import { entryFor, type MenuEntry } from './menu';
import { Sidebar } from './sidebar';

interface MenuFrameProps {
  entries: MenuEntry[];
  state: NavigationState;
  navigation: Pick<NavigationHelpers<ParamListBase>, 'dispatch' | 'getState'>;
  children: ReactNode;
}

const placeIn = ({ routes }: NavigationState): NavigationState['routes'][number] | undefined =>
  routes.find(({ name }) => name !== 'index');

/** Home stays at the foot of the stack, so the phone's back button always leads there. */
function stackFor(name: string, state: NavigationState): { name: string }[] {
  const home = state.routes.find((route) => route.name === 'index') ?? { name: 'index' };
  const opened = placeIn(state);
  return name === 'index' ? [home] : [home, opened?.name === name && !opened.params ? opened : { name }];
}

export function MenuFrame({ entries, state, navigation, children }: MenuFrameProps): ReactElement {
  const { solid } = useTheme();
  const wide = useWide();
  const Menu = wide ? Sidebar : Dock;
  const open = useCallback(
    (name: string) => {
      const routes = stackFor(name, navigation.getState());
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    },
    [navigation],
  );
  return (
    <SafeAreaView
      edges={['left', 'right', 'bottom']}
      style={[styles.frame, wide && styles.wide, { backgroundColor: solid }]}
    >
      <Column role="main" gap="none" grow>
        {children}
      </Column>
      <Menu entries={entries} current={entryFor(entries, placeIn(state)?.name ?? 'index')} onOpen={open} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, wide: { flexDirection: 'row-reverse' } });
