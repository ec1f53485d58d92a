// A customer's group and price list, in a business that has any.
import { priceListApi } from '@pedhi/core/api/selling/price-lists';
import { schemeApi } from '@pedhi/core/api/selling/schemes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import type { Option } from '@/src/components/chips';
import { SelectField } from '@/src/components/form/picker-fields';

export function asOptions(list: { items: { id: string; name: string }[] } | undefined): Option<string>[] {
  return list?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];
}

export function OutletTermsFields(): ReactElement | null {
  const { t } = useTranslation('schemes');
  const can = useCan();
  const enabled =
    useMember().business.tradeFeatures.includes('schemes') &&
    can('customers.manage') &&
    can(schemeApi.listOutletGroups);
  const groups = asOptions(useRead(schemeApi.listOutletGroups, {}, { enabled }).data);
  const lists = asOptions(useRead(priceListApi.listPriceLists, {}, { enabled }).data);
  if (!enabled || groups.length + lists.length === 0) return null;
  return (
    <Section title={t('outletTerms')}>
      <Card>
        {groups.length > 0 && <SelectField optional name="groupId" label={t('group')} options={groups} />}
        {lists.length > 0 && <SelectField optional name="priceListId" label={t('list')} options={lists} />}
      </Card>
    </Section>
  );
}
