// zustand's useStore for the queue and the phone's copy, but silent while its screen is covered by another.
// Saving an order changes both several times, and would otherwise redraw My day and Orders under the form each time.
import { useNavigation } from 'expo-router';
import { useMemo } from 'react';
import { type StoreApi, useStore } from 'zustand';

export function useMirror<State, Part>(mirror: StoreApi<State>, pick: (state: State) => Part): Part {
  const navigation = useNavigation();
  const inSight = useMemo<StoreApi<State>>(
    () => ({
      ...mirror,
      subscribe(listener) {
        const tell = (): void => listener(mirror.getState(), mirror.getState());
        const stops = [
          mirror.subscribe(() => navigation.isFocused() && tell()),
          navigation.addListener('focus', tell),
        ];
        return () => stops.forEach((stop) => stop());
      },
    }),
    [mirror, navigation],
  );
  return useStore(inSight, pick);
}
