// A computer's shortcut keys: hearing them, and showing them.
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '@/src/device/device';
import type { KeyPress } from '@/src/device/keyboard';
import { space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Row, useWide } from './layout';
import { Text } from './text';

export function useOnComputer(): boolean {
  const { listen } = useDevice().keyboard;
  return useWide() && !!listen;
}

/** Heard while the caller's screen is in front. `actions` are by a key's name, and `otherwise` hears the rest without taking them. */
export function useShortcuts(
  actions: Record<string, (() => unknown) | undefined>,
  otherwise?: (press: KeyPress) => void,
): void {
  const { listen } = useDevice().keyboard;
  const latest = useRef({ actions, otherwise });
  useLayoutEffect(() => {
    latest.current = { actions, otherwise };
  });
  useFocusEffect(
    useCallback(
      () =>
        listen?.((press) => {
          const action = latest.current.actions[press.name];
          if (action) action();
          else latest.current.otherwise?.(press);
          return !!action;
        }),
      [listen],
    ),
  );
}

export function KeyCap({ name }: { name: string }): ReactElement {
  const { wash, edge } = useTheme().tones.neutral;
  return (
    <View style={[styles.cap, { backgroundColor: wash, borderColor: edge }]}>
      <Text type="tab">{name}</Text>
    </View>
  );
}

/** Each key with what it does. */
export function KeyHints({ hints }: { hints: [key: string, does: string][] }): ReactElement {
  return (
    <Row wrap gap="md" style={styles.hints}>
      {hints.map(([key, does]) => (
        <Row key={key} gap="xs">
          <KeyCap name={key} />
          <Text type="caption" ink="secondary">
            {does}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cap: { paddingHorizontal: 5, borderRadius: space.xs, borderWidth: 1 },
  hints: { rowGap: space.xs },
});
