// A short message under the screen's header, which outlives the screen that raised it.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, type StoreApi, useStore } from 'zustand';
import { radius, size, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Notice } from './notice';

type ShowToast = (message: string, tone?: Tone) => void;

interface Toasts {
  toast?: { message: string; tone: Tone };
  /** The app's own layer, then one for each open dialog, which on a phone is a window of its own. */
  layers: string[];
  show: ShowToast;
}

const createToasts = (): StoreApi<Toasts> =>
  createStore<Toasts>((set) => ({
    layers: [],
    show: (message, tone = 'accent') => set({ toast: { message, tone } }),
  }));

const ToastContext = createContext(createToasts());

export function useToast(): ShowToast {
  return use(ToastContext).getState().show;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts] = useState(createToasts);
  const toast = useStore(toasts, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const dismiss = (): void =>
      toasts.setState((state) => (state.toast === toast ? { toast: undefined } : state));
    const timer = setTimeout(dismiss, toast.tone === 'accent' ? 2500 : 7000);
    return () => clearTimeout(timer);
  }, [toasts, toast]);

  return (
    <ToastContext value={toasts}>
      {children}
      <ToastLayer below={size.header + space.sm} />
    </ToastContext>
  );
}

/** Only the layer that was mounted last shows the toast. It keeps `below` that much of the window's top. */
export function ToastLayer({ below = 0 }: { below?: number }): ReactElement | null {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const id = useId();
  const toasts = use(ToastContext);
  const toast = useStore(toasts, (state) => (state.layers.at(-1) === id ? state.toast : undefined));
  useEffect(() => {
    toasts.setState(({ layers }) => ({ layers: [...layers, id] }));
    return () => toasts.setState(({ layers }) => ({ layers: layers.filter((other) => other !== id) }));
  }, [toasts, id]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { top: top + below + space.sm }]}>
      <View style={[styles.toast, { backgroundColor: theme.solid, boxShadow: `0 4px 24px ${theme.scrim}` }]}>
        <Notice tone={toast.tone} title={toast.message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { width: '100%', maxWidth: 420, borderRadius: radius.md },
});
