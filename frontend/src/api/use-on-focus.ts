// Acts whenever a screen comes into sight, without drawing it again as the router's own focus hooks do.
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Give the same function each time: a new one is run too, after the render that gave it has ended. */
export function useOnFocus(action: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    const timer = setTimeout(() => navigation.isFocused() && action());
    const stop = navigation.addListener('focus', action);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [navigation, action]);
}
