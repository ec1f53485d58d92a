// Repeats a read for as long as its screen is in sight.
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

export function usePolling(everyMs: number, poll: () => unknown): void {
  const navigation = useNavigation();
  const tick = useEffectEvent(() => void (navigation.isFocused() && poll()));
  useEffect(() => {
    const timer = setInterval(tick, everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
}
