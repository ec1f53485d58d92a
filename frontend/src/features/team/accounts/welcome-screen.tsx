// The first screen.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/src/auth/use-session';
import { BrandMark } from '@/src/components/brand';
import { Button } from '@/src/components/button';
import { IconDisc } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { space } from '@/src/theme/tokens';
import { LanguageChips } from './language-chips';

const PITCH = [
  { key: 'pitch.orders', icon: 'cart', tone: 'accent' },
  { key: 'pitch.money', icon: 'receipt', tone: 'info' },
  { key: 'pitch.team', icon: 'people', tone: 'warning' },
] as const;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const setIntent = useSession((session) => session.setIntent);

  function begin(intent: 'create' | 'enter'): void {
    setIntent(intent);
    router.push('/sign-in');
  }

  return (
    <Screen>
      <Row spread style={styles.top}>
        <Touchable role="link" onPress={() => router.push('/privacy')} style={styles.link}>
          <Text type="value" ink="secondary">
            {t('privacy')}
          </Text>
        </Touchable>
        <LanguageChips />
      </Row>
      <Column gap="xxl" style={styles.middle}>
        <Column gap="sm" align="center">
          <BrandMark size={84} />
          <Text type="display" role="heading">
            Pedhi
          </Text>
          <Text type="input" ink="secondary" align="center">
            {t('tagline')}
          </Text>
        </Column>
        <Column gap="lg">
          {PITCH.map(({ key, icon, tone }) => (
            <Row key={key} gap="md">
              <IconDisc name={icon} tone={tone} />
              <Text type="value">{t(key)}</Text>
            </Row>
          ))}
        </Column>
        <Column>
          <Button label={t('createBusiness')} onPress={() => begin('create')} />
          <Button kind="second" label={t('signIn')} onPress={() => begin('enter')} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingTop: space.sm },
  link: { justifyContent: 'center' },
  middle: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: 380 },
});
