// A centred, opaque dialog. It is open for as long as it is mounted.
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type HostInstance,
  type LayoutChangeEvent,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@/src/device/device';
import { radius, space } from '@/src/theme/tokens';
import { LARGE_TEXT } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { ToastLayer } from './toast';

interface DialogProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** False when the body is a list that scrolls by itself; the dialog is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

const IOS_CLOSING_MS = 50;

/** iOS refuses to open a modal while the one before it is still closing. */
function useMayOpen(): boolean {
  const [mayOpen, setMayOpen] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setMayOpen(true), IOS_CLOSING_MS);
    return () => clearTimeout(timer);
  }, []);
  return mayOpen;
}

/** The keyboard makes the dialog shorter, which must not hide the field that is being typed in. */
function ScrollingBody({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const focused = useRef<HostInstance>(null);

  function showFocused({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!body.current) return;
    focused.current?.measureLayout?.(body.current, (_left, top, _width, height) => {
      const hidden = top + height + space.xl - layout.height;
      if (hidden > 0) scroller.current?.scrollTo({ y: hidden, animated: false });
    });
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={showFocused}>
      <View
        ref={body}
        style={styles.body}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

/** One dialog may open over another, but the two must not close together: iOS can leave the lower one stuck. */
export function Dialog({ title, onClose, footer, scroll = true, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { AvoidingView } = useDevice().keyboard;
  return (
    <Modal
      visible={useMayOpen()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <AvoidingView style={[styles.fill, { backgroundColor: theme.scrim }]}>
        <View style={[styles.centre, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Column
            style={[
              styles.dialog,
              !scroll && styles.tall,
              { backgroundColor: theme.solid, borderColor: theme.fieldEdge },
            ]}
          >
            <Row spread>
              <Text type="heading" role="heading" numberOfLines={3} maxFontSizeMultiplier={LARGE_TEXT}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onClose} />
            </Row>
            {scroll ? <ScrollingBody>{children}</ScrollingBody> : <View style={styles.fill}>{children}</View>}
            {footer}
          </Column>
        </View>
      </AvoidingView>
      <ToastLayer />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  dialog: {
    width: '100%',
    maxWidth: 440,
    maxHeight: '100%',
    padding: space.lg,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  tall: { height: 640 },
  body: { gap: space.md, padding: 1 },
});
