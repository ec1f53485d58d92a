// Narrows a manager's view to one person's deliveries.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { useStaff } from '@/src/features/team/members/staff-field';

interface PersonChipsProps {
  value: string | undefined;
  onChange: (userId: string | undefined) => void;
}

export function PersonChips(props: PersonChipsProps): ReactElement | null {
  const { t } = useTranslation('deliveries');
  const staff = useStaff('deliveries.work').data ?? [];
  if (staff.length < 2) return null;
  const people = [...staff]
    .sort(
      (a, b) => Number(b.role === 'delivery') - Number(a.role === 'delivery') || a.name.localeCompare(b.name),
    )
    .map(({ userId, name }) => ({ value: userId, label: name }));
  return (
    <Chips
      scroll
      label={t('assignee')}
      options={[{ value: undefined, label: t('everyone') }, ...people]}
      {...props}
    />
  );
}
