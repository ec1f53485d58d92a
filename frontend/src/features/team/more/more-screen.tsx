// Who is signed in, every place their role may go, and their own preferences.
import { PAPERS } from '@pedhi/core/rules/paper';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useMember, useSession } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import { Field } from '@/src/components/form/field';
import { ListRow } from '@/src/components/list-row';
import { Screen } from '@/src/components/screen';
import { LanguageChips } from '@/src/features/team/accounts/language-chips';
import { SignOutButton } from '@/src/features/team/accounts/sign-out-button';
import { BusinessSwitcher } from '@/src/features/team/businesses/business-switcher';
import { UnsentElsewhere } from '@/src/features/field/sync/unsent-elsewhere';
import { destinationsOf } from '@/src/navigation/destinations';
import { useMenu } from '@/src/navigation/menu';
import { PlaceSections } from './place-sections';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'navigation', 'common', 'printing']);
  const { user, business } = useMember();
  const { theme, paper, remember } = useSession((session) => session);
  const [switching, setSwitching] = useState(false);
  const menu = useMenu();
  const elsewhere = destinationsOf(business).filter(({ name }) => !menu.some(({ route }) => route === name));
  const themes = (['dark', 'daylight'] as const).map((value) => ({ value, label: t(`theme.${value}`) }));
  const papers = PAPERS.map((value) => ({ value, label: t(`printing:paper.${value}`) }));
  const can = useCan();

  return (
    <Screen title={t('navigation:more')}>
      <Section title={t(`common:role.${business.role}`)}>
        <ListRow avatar title={user.name} subtitle={user.email} onPress={() => router.push('/account')} />
        <ListRow
          icon="business"
          title={business.legalName}
          subtitle={t('navigation:switchBusiness')}
          onPress={() => setSwitching(true)}
        />
        <UnsentElsewhere />
      </Section>
      <PlaceSections places={elsewhere} />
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
          {(can('payments.collect') || can('orders.manage')) && (
            <Field label={t('printing:paper')}>
              <Chips
                label={t('printing:paper')}
                options={papers}
                value={paper}
                onChange={(chosen) => void remember({ paper: chosen })}
              />
            </Field>
          )}
        </Card>
      </Section>
      <SignOutButton />
      {switching && <BusinessSwitcher onClose={() => setSwitching(false)} />}
    </Screen>
  );
}
