// The groups of outlets that a scheme may be kept to.
import { type OutletGroup, schemeApi } from '@pedhi/core/api/selling/schemes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { ListRow } from '@/src/components/list-row';
import { Empty, ReadScreen } from '@/src/components/read-states';

function GroupDialog({ group, onClose }: { group?: OutletGroup; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['schemes', 'common']);
  const write = useWrite();
  const form = useSchemaForm(schemeApi.createOutletGroup.input, group ?? {});
  return (
    <FormDialog
      title={group?.name ?? t('newGroup')}
      confirmLabel={t('common:save')}
      form={form}
      editing={group}
      onSubmit={(fields, version) =>
        group
          ? write(schemeApi.updateOutletGroup, { ...fields, id: group.id, version })
          : write(schemeApi.createOutletGroup, fields)
      }
      onClose={onClose}
    >
      <TextField name="name" label={t('name')} autoFocus />
      {group?.outlets === 0 && (
        <Button
          compact
          kind="danger"
          label={t('common:remove')}
          onPress={() => write(schemeApi.removeOutletGroup, { id: group.id }).then(onClose)}
        />
      )}
    </FormDialog>
  );
}

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation(['schemes', 'common']);
  const [open, setOpen] = useState<{ group?: OutletGroup }>();
  return (
    <>
      <ReadScreen
        title={t('groups')}
        read={useRead(schemeApi.listOutletGroups, {})}
        action={
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('newGroup')}
            onPress={() => setOpen({})}
          />
        }
      >
        {({ items }) =>
          items.length === 0 ? (
            <Empty icon="people" title={t('noGroups')} hint={t('groupsHint')} />
          ) : (
            items.map((group) => (
              <ListRow
                key={group.id}
                icon="people"
                title={group.name}
                subtitle={t('outlets', { count: group.outlets })}
                onPress={() => setOpen({ group })}
              />
            ))
          )
        }
      </ReadScreen>
      {open && <GroupDialog {...open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
