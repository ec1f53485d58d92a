// Home's rows of icons: the records made most often, and the installed apps.
import { APP_KEYS, GOODS_APPS } from '@pedhi/core/rules/apps';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useCan, useMember } from '@/src/auth/use-session';
import { Section } from '@/src/components/card';
import { IconDisc, type IconName } from '@/src/components/icon';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { APPS } from '@/src/features/team/app-shop/apps';
import { radius, space, type Tone } from '@/src/theme/tokens';
import { LARGE_TEXT } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';

interface ShortcutProps {
  label: string;
  icon: IconName;
  tone: Tone;
  href: Href;
  style?: StyleProp<ViewStyle>;
}

function Shortcut({ label, icon, tone, href, style }: ShortcutProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => router.push(href)} style={[styles.shortcut, style]}>
      <IconDisc name={icon} tone={tone} size={44} />
      <Text type="tab" align="center" maxFontSizeMultiplier={LARGE_TEXT}>
        {label}
      </Text>
    </Touchable>
  );
}

const ACTIONS = [
  { name: 'order', icon: 'cart', tone: 'accent', needs: { access: 'orders.manage', apps: GOODS_APPS } },
  { name: 'invoice', icon: 'receipt', tone: 'info', needs: 'invoices.manage' },
  { name: 'payment', icon: 'wallet', tone: 'warning', needs: 'payments.manage' },
  { name: 'customer', icon: 'person-add', tone: 'violet', needs: 'customers.manage' },
  { name: 'product', icon: 'cube', tone: 'warning', needs: { access: 'products.manage', apps: GOODS_APPS } },
] as const;
const MOST_ACTIONS = 4;

export function QuickActions(): ReactElement | null {
  const { t } = useTranslation('home');
  const can = useCan();
  const actions = ACTIONS.filter(({ needs }) => can(needs)).slice(0, MOST_ACTIONS);
  if (actions.length === 0) return null;
  return (
    <Row gap="none" align="stretch">
      {actions.map(({ name, icon, tone }) => (
        <Shortcut key={name} label={t(`new.${name}`)} icon={icon} tone={tone} href={`/${name}/new`} />
      ))}
    </Row>
  );
}

export function AppTiles(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { card, cardEdge } = useTheme();
  const { apps, role } = useMember().business;
  const shown = APP_KEYS.filter((app) => apps.includes(app) && APPS[app].roles.includes(role));
  if (shown.length === 0) return null;
  return (
    <Section title={t('apps')}>
      <Row align="stretch">
        {shown.map((app) => (
          <Shortcut
            key={app}
            label={t(`common:app.${app}`)}
            icon={APPS[app].icon}
            tone={APPS[app].tone}
            href={`/apps/${app}`}
            style={[styles.tile, { backgroundColor: card, borderColor: cardEdge }]}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  tile: { paddingVertical: space.md, paddingHorizontal: space.sm, borderRadius: radius.lg, borderWidth: 1 },
});
