// Starts the app on the device that an entry point hands in.
import '@expo/metro-runtime';
import Ionicons from '@expo/vector-icons/Ionicons';
import { API_ROOT } from '@pedhi/core/api/endpoint';
import { systemApi } from '@pedhi/core/api/system';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import {
  type ComponentProps,
  type ComponentType,
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
} from 'react';
import { AppState } from 'react-native';
import type { Device } from './device/device';
import { Providers } from './providers';
import { createRuntime, type Runtime } from './runtime';
import { listenForFixes } from './sync/pings';
import { FONTS } from './theme/fonts';

/** The files in `frontend/app`. An entry point chooses whether they load at once or when needed. */
export type Routes = ComponentProps<typeof ExpoRoot>['context'];

function watchConnection({ device, api }: Runtime): void {
  // Before any listener, since configuring drops them. The probe goes to our own server and no one else's.
  configure({
    reachabilityUrl: device.serverUrl + API_ROOT + systemApi.getHealth.path,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  addEventListener(({ isConnected, isInternetReachable }) => {
    const online = isConnected !== false && isInternetReachable !== false;
    onlineManager.setOnline(online);
    api.connection.setState({ online });
  });
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

function Screens({ routes }: { routes: Routes }): ReactElement | null {
  const [loaded, failure] = useFonts({ ...FONTS, ...Ionicons.font });
  const ready = loaded || failure !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready ? <ExpoRoot context={routes} /> : null;
}

export function start(
  device: Device,
  routes: Routes,
  Root: ComponentType<PropsWithChildren> = Fragment,
): Runtime {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(device);
  watchConnection(runtime);
  listenForFixes(runtime);
  registerRootComponent(() => (
    <Root>
      <device.keyboard.Provider>
        <Providers runtime={runtime}>
          <Screens routes={routes} />
        </Providers>
      </device.keyboard.Provider>
    </Root>
  ));
  return runtime;
}
