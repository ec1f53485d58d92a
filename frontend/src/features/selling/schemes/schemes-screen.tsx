// Schemes that run, are to come or have ended, and the way to price lists and groups.
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { useSchemeWords } from './use-scheme-words';

const WHEN = ['live', 'coming', 'ended'] as const;

export function SchemesScreen(): ReactElement {
  const { t } = useTranslation(['schemes', 'common', 'navigation']);
  const format = useFormat();
  const words = useSchemeWords();
  const manages = useCan()(schemeApi.createScheme);
  const search = useSearch();
  const [when, setWhen] = useState<(typeof WHEN)[number]>('live');
  return (
    <ListScreen
      title={t('navigation:schemes')}
      action={
        manages && (
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => router.push('/scheme/new')}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <Chips
          scroll
          label={t('when')}
          options={WHEN.map((value) => ({ value, label: t(`when.${value}`) }))}
          value={when}
          onChange={setWhen}
        />
      }
      header={
        manages && (
          <Row wrap>
            <Button
              grow
              compact
              kind="second"
              icon="pricetags-outline"
              label={t('lists')}
              onPress={() => router.push('/price-lists')}
            />
            <Button
              grow
              compact
              kind="second"
              icon="people-outline"
              label={t('groups')}
              onPress={() => router.push('/outlet-groups')}
            />
          </Row>
        )
      }
      list={useList(schemeApi.listSchemes, { q: search.q, when })}
      empty={{ icon: 'gift', title: t('none'), hint: t('noneHint') }}
      renderRow={(scheme) => (
        <ListRow
          icon={scheme.kind === 'free_goods' ? 'gift' : 'pricetag'}
          title={scheme.name}
          subtitle={`${words.terms(scheme)} · ${scheme.productName ?? scheme.company ?? t('on.bill')}`}
          badges={
            <>
              {!!scheme.groupName && <Badge tone="info" label={scheme.groupName} />}
              <Text type="caption" ink="secondary">
                {`${format.day(scheme.from)} – ${format.day(scheme.to)}`}
              </Text>
            </>
          }
          onPress={manages ? () => router.push(`/scheme/${scheme.id}/edit`) : undefined}
        />
      )}
    />
  );
}
