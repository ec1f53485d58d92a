// The top of Home: the brand, the connection, a greeting and the business.
import { clockTimeOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/src/api/use-api';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Brand } from '@/src/components/brand';
import { Icon } from '@/src/components/icon';
import { Column, Row, useWide } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { SearchButton } from '@/src/features/office/search/search-button';
import { BusinessSwitcher } from '@/src/features/team/businesses/business-switcher';
import { space } from '@/src/theme/tokens';

function partOfDay(): 'morning' | 'afternoon' | 'evening' {
  const time = clockTimeOf(new Date());
  return time < '12:00' ? 'morning' : time < '17:00' ? 'afternoon' : 'evening';
}

function everyMinute(look: () => void): () => void {
  const timer = setInterval(look, 60_000);
  return () => clearInterval(timer);
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation(['home', 'navigation']);
  const { user, business } = useMember();
  const online = useOnline();
  const sidebarHasBrand = useWide();
  const [switching, setSwitching] = useState(false);
  const part = useSyncExternalStore(everyMinute, partOfDay);
  const greeting = (
    <Text type={sidebarHasBrand ? 'display' : 'figure'} role="heading" numberOfLines={2}>
      {t(`greeting.${part}`, {
        name: user.name.split(' ').find((word) => word.length > 2) ?? user.name,
      })}
    </Text>
  );
  return (
    <Column gap="none" style={styles.header}>
      <Column>
        <Row spread wrap={!sidebarHasBrand}>
          {sidebarHasBrand ? greeting : <Brand />}
          <Row>
            <Badge label={t(online ? 'online' : 'offline')} tone={online ? 'accent' : 'warning'} />
            {!sidebarHasBrand && <SearchButton />}
          </Row>
        </Row>
        {!sidebarHasBrand && greeting}
      </Column>
      <Touchable
        aria-label={`${t('navigation:switchBusiness')}: ${business.legalName}`}
        onPress={() => setSwitching(true)}
        style={styles.business}
      >
        <Icon name="business" size={16} ink="accent" />
        <Text type="value" ink="secondary" numberOfLines={1}>
          {business.legalName}
        </Text>
        <Icon name="chevron-down" size={16} ink="faint" />
      </Touchable>
      {switching && <BusinessSwitcher onClose={() => setSwitching(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.md },
  business: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    marginVertical: -space.sm,
  },
});
