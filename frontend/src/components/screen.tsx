// The frame of every screen: backdrop, header, a scrolling body, and actions pinned within the thumb's reach.
import { router } from 'expo-router';
import { createContext, Fragment, type ReactElement, type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@/src/device/device';
import { size, space } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { Backdrop } from './backdrop';
import { IconButton, IconsOnlyContext } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useAction } from './use-action';

/** Where a screen stands: reached from the dock or sidebar, pushed over another, beside a list, or outside any business. */
export type Placement = 'top' | 'pushed' | 'pane' | 'outside';
export const PlacementContext = createContext<Placement>('outside');

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenProps {
  /** Without one there is no header. */
  title?: string;
  subtitle?: string;
  /** Compact buttons at the right of the header. */
  action?: ReactNode;
  /** Pinned under the body. */
  footer?: ReactNode;
  /** False when the body is a list or map that fills the screen and scrolls by itself. */
  scroll?: boolean;
  /** Takes the window's whole width, for a table. */
  broad?: boolean;
  /** A scrolling form, whose footer rides on the keyboard. */
  typedInto?: boolean;
  /** Null hides the back button. */
  onBack?: (() => void) | null;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  action,
  footer,
  scroll = true,
  broad,
  typedInto,
  onBack = goBack,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  'use memo';
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const placement = use(PlacementContext);
  const { keyboard } = useDevice();
  const refresh = useAction(() => onRefresh?.());
  const largeText = useTextScale() > LARGE_TEXT;
  const ridesKeyboard = typedInto && scroll;
  const FooterPlace = ridesKeyboard ? keyboard.Footer : Fragment;
  const [footerHeight, setFooterHeight] = useState(0);
  const hasBack = placement === 'pushed' || placement === 'outside';
  const page = broad ? styles.broadPage : styles.page;

  return (
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top, paddingBottom: placement === 'outside' ? insets.bottom : 0 },
      ]}
    >
      <Backdrop />
      {title !== undefined && (
        <Row gap="md" style={[page, styles.header]}>
          {hasBack && onBack && <BackButton onPress={onBack} />}
          <Column gap="none" grow>
            <Text type={placement === 'top' ? 'display' : 'title'} role="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text type="caption" ink="secondary" numberOfLines={2} maxFontSizeMultiplier={LARGE_TEXT}>
                {subtitle}
              </Text>
            )}
          </Column>
          {!!action && (
            <IconsOnlyContext value={largeText}>
              <Row>{action}</Row>
            </IconsOnlyContext>
          )}
        </Row>
      )}
      {scroll ? (
        <keyboard.ScrollView
          tabIndex={0}
          footerHeight={footerHeight}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[page, styles.body]}
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} tintColor={theme.action} />
            )
          }
        >
          {children}
        </keyboard.ScrollView>
      ) : (
        <View style={[page, styles.fill]}>{children}</View>
      )}
      {!!footer && (
        <FooterPlace>
          <View
            onLayout={
              ridesKeyboard ? ({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height) : undefined
            }
            style={[styles.footer, { backgroundColor: theme.solid, borderColor: theme.hairline }]}
          >
            <Column gap="sm" style={page}>
              {footer}
            </Column>
          </View>
        </FooterPlace>
      )}
    </View>
  );
}

function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" label={t('back')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: size.page, alignSelf: 'center', paddingHorizontal: space.lg },
  broadPage: { width: '100%', paddingHorizontal: space.lg },
  header: { minHeight: size.header, paddingVertical: 10 },
  body: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  footer: { paddingVertical: space.md, borderTopWidth: 1 },
});
