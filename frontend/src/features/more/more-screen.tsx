// Who is signed in, every place their role may go, and their own preferences.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useSession } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Field } from '@/src/components/form/field';
import { ListRow } from '@/src/components/list-row';
import { Screen } from '@/src/components/screen';
import { LanguageChips } from '@/src/features/accounts/language-chips';
import { SignOutButton } from '@/src/features/accounts/sign-out-button';
import { destinationsOf, GROUPS } from '@/src/navigation/destinations';
import { useMenu } from '@/src/navigation/menu';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'navigation', 'common']);
  const { user, business } = useMember();
  const { theme, remember } = useSession((session) => session);
  const menu = useMenu();
  const elsewhere = destinationsOf(business).filter(({ name }) => !menu.some(({ route }) => route === name));
  const themes = (['dark', 'daylight'] as const).map((value) => ({ value, label: t(`theme.${value}`) }));

  return (
    <Screen title={t('navigation:more')}>
      <Section title={t(`common:role.${business.role}`)}>
        <ListRow avatar title={user.name} subtitle={user.email} onPress={() => router.push('/account')} />
        <ListRow
          icon="business"
          title={business.legalName}
          subtitle={t('navigation:switchBusiness')}
          onPress={() => void remember({ business: null })}
        />
      </Section>
      {GROUPS.filter((group) => elsewhere.some((place) => place.group === group)).map((group) => (
        <Section key={group} title={t(`navigation:group.${group}`)}>
          {elsewhere
            .filter((place) => place.group === group)
            .map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`navigation:${name}`)}
                subtitle={t(`navigation:${name}.hint`)}
                onPress={() => router.push(`/${name}`)}
              />
            ))}
        </Section>
      ))}
      <Section title={t('preferences')}>
        <Card>
          <Field label={t('language')}>
            <LanguageChips />
          </Field>
          <Field label={t('theme')}>
            <Chips
              label={t('theme')}
              options={themes}
              value={theme}
              onChange={(chosen) => void remember({ theme: chosen })}
            />
          </Field>
        </Card>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
