// A short message over the top of the screen, which outlives the screen that raised it.
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Notice } from './notice';

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast>(() => {});

export function useToast(): ShowToast {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone }>();
  const show = useCallback<ShowToast>((message, tone = 'accent') => setToast({ message, tone }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const dismiss = (): void => setToast((newest) => (newest === toast ? undefined : newest));
    const timer = setTimeout(dismiss, toast.tone === 'accent' ? 2500 : 7000);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.layer, { top: top + space.sm }]}>
          <View
            style={[styles.toast, { backgroundColor: theme.solid, boxShadow: `0 4px 24px ${theme.scrim}` }]}
          >
            <Notice tone={toast.tone} title={toast.message} />
          </View>
        </View>
      )}
    </ToastContext>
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
