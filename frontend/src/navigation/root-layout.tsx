// Sends the user to signing in, choosing a business or their work, by how far they have got.
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSession } from '@/src/auth/use-session';
import { LongWork } from '@/src/components/long-work';
import { ToastProvider } from '@/src/components/toast';
import { useTheme } from '@/src/theme/use-theme';

export function RootLayout(): ReactElement {
  const { canvas } = useTheme();
  const dark = useSession(({ theme }) => theme === 'dark');
  const signedIn = useSession(({ user }) => user !== null);
  const atWork = useSession(({ business }) => business !== null);
  return (
    <ThemeProvider value={{ ...DarkTheme, dark, colors: { ...DarkTheme.colors, background: canvas } }}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ToastProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={signedIn && atWork}>
            <Stack.Screen name="(work)" />
          </Stack.Protected>
          <Stack.Protected guard={signedIn && !atWork}>
            <Stack.Screen name="(lobby)" />
          </Stack.Protected>
          <Stack.Protected guard={!signedIn}>
            <Stack.Screen name="welcome" />
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
        <LongWork />
      </ToastProvider>
    </ThemeProvider>
  );
}
