// Narrows a list of products to one company. A business that names no companies is not offered it.
import { productApi } from '@pedhi/core/api/catalogue/products';
import { companyKey } from '@pedhi/core/rules/names';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { useCopiedProductRecords, useWorksFromCopy } from '@/src/sync/use-copy';

export function useCompanies(): string[] {
  const fromCopy = useWorksFromCopy();
  const copied = useCopiedProductRecords().data;
  const listed = useRead(productApi.listCompanies, {}, { enabled: !fromCopy }).data;
  return useMemo(() => {
    if (!fromCopy) return listed?.items.map(({ name }) => name) ?? [];
    const names = copied?.search('', Infinity).flatMap(({ company }) => company ?? []) ?? [];
    return [...new Map(names.map((name) => [companyKey(name), name])).values()].sort((a, b) =>
      a.localeCompare(b),
    );
  }, [fromCopy, copied, listed]);
}

interface CompanyFilterProps {
  value: string | undefined;
  onChange: (company: string | undefined) => void;
}

export function CompanyFilter({ value, onChange }: CompanyFilterProps): ReactElement | null {
  const { t } = useTranslation('products');
  const companies = useCompanies();
  if (companies.length === 0 && !value) return null;
  const options = [
    { value: undefined, label: t('allCompanies') },
    ...companies.map((name) => ({ value: name, label: name })),
  ];
  return <Chips scroll label={t('company')} options={options} value={value} onChange={onChange} />;
}
