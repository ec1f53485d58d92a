// Chooses the member who is to do a delivery or a route. The form holds their user id.
import { memberApi } from '@pedhi/core/api/team/members';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemOf, type ListRead, useList } from '@/src/api/use-read';
import { type FieldProps, useField } from '@/src/components/form/field';
import { PickerField } from '@/src/components/form/picker-fields';
import { PickerDialog } from '@/src/components/picker-dialog';
import { useSearch } from '@/src/components/search-box';

export type Work = 'deliveries.work' | 'duty.work';
export type Staff = ItemOf<typeof memberApi.listStaff>;

/** The active members whose role does this work. Pass `enabled: false` for a role that may not list them. */
export function useStaff(work: Work, options?: { enabled?: boolean }): ListRead<Staff> {
  return useList(memberApi.listStaff, { work, limit: MAX_PAGE_SIZE }, options);
}

interface StaffPickerProps {
  title: string;
  staff: ListRead<Staff>;
  chosenId: string | null | undefined;
  onPick: (userId: string) => void;
  onClose: () => void;
}

const isManager = ({ role }: Staff): boolean => role === 'owner' || role === 'store_manager';

function StaffPicker({ staff, chosenId, onPick, ...dialog }: StaffPickerProps): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const wanted = search.text.trim().toLowerCase();
  // Managers may do the work too, but those whose job it is come first.
  const matches = staff.data
    ?.filter(({ name }) => name.toLowerCase().includes(wanted))
    .sort((a, b) => Number(isManager(a)) - Number(isManager(b)) || a.name.localeCompare(b.name));
  return (
    <PickerDialog
      {...dialog}
      search={search}
      list={{ ...staff, data: matches }}
      keyOf={({ userId }) => userId}
      rowOf={({ userId, name, role }) => ({
        avatar: true,
        title: name,
        subtitle: t(`role.${role}`),
        selected: userId === chosenId,
      })}
      onPick={({ userId }) => onPick(userId)}
    />
  );
}

export function StaffField({ name, work, ...field }: FieldProps & { work: Work }): ReactElement {
  const staff = useStaff(work);
  const nameOf = (id: unknown): string | undefined => staff.data?.find(({ userId }) => userId === id)?.name;
  const { value, setValue, error } = useField<string>(name, { label: field.label, show: nameOf });
  return (
    <PickerField
      {...field}
      icon="person-outline"
      error={error}
      shown={nameOf(value)}
      onClear={() => setValue(null)}
      renderPicker={(close) => (
        <StaffPicker title={field.label} staff={staff} chosenId={value} onPick={setValue} onClose={close} />
      )}
    />
  );
}
