// Reads the queue or a copy. A covered screen is not drawn again for each change, and catches up when it is uncovered.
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
