// Acts whenever a screen comes into sight, without drawing it again as the router's own focus hooks do.
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Give the same function each time: a new one is run at once. */
export function useOnFocus(action: () => void): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused()) action();
    return navigation.addListener('focus', action);
  }, [navigation, action]);
}
