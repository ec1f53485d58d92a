import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export const unstable_settings = { anchor: 'businesses' };

export default function LobbyLayout(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
