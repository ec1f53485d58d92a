// Adds, renames and closes godowns and vans.
import { godownApi, type Place } from '@pedhi/core/api/catalogue/godowns';
import { PLACE_KINDS } from '@pedhi/core/rules/stock-lots';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { usePlaceName } from './places';

function NewPlaceDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const write = useWrite();
  const form = useSchemaForm(godownApi.createPlace.input, { name: '', kind: 'godown' });
  return (
    <FormDialog
      title={t('newPlace')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(values) => write(godownApi.createPlace, values)}
      onClose={onClose}
    >
      <TextField name="name" label={t('common:name')} autoFocus />
      <ChoiceField
        name="kind"
        label={t('kind')}
        hint={t('kindHint')}
        options={PLACE_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
      />
    </FormDialog>
  );
}

function EditPlaceDialog({ place, onClose }: { place: Place; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const write = useWrite();
  const form = useSchemaForm(godownApi.updatePlace.input, place);
  return (
    <FormDialog
      title={t('editPlace')}
      confirmLabel={t('common:save')}
      form={form}
      editing={place}
      onSubmit={(values, version) => write(godownApi.updatePlace, { ...values, version })}
      onClose={onClose}
    >
      <TextField name="name" label={t('common:name')} />
      {!place.main && <SwitchField name="archived" label={t('closed')} hint={t('closedHint')} />}
    </FormDialog>
  );
}

export function GodownsScreen(): ReactElement {
  const { t } = useTranslation('stock');
  const placeName = usePlaceName();
  const [open, setOpen] = useState<Place | 'new'>();
  const close = (): void => setOpen(undefined);
  return (
    <ReadScreen
      title={t('places')}
      read={useRead(godownApi.listPlaces, {})}
      footer={<Button icon="add" label={t('newPlace')} onPress={() => setOpen('new')} />}
    >
      {({ items }) => (
        <Column gap="sm">
          {items.map((place) => (
            <ListRow
              key={place.id}
              icon={place.kind === 'van' ? 'bus' : 'business'}
              tone={place.archived ? 'neutral' : 'accent'}
              title={placeName(place.name)}
              subtitle={t(place.main ? 'isMain' : `kind.${place.kind}`)}
              badges={place.archived && <Badge label={t('closed')} />}
              onPress={() => setOpen(place)}
            />
          ))}
          {open &&
            (open === 'new' ? (
              <NewPlaceDialog onClose={close} />
            ) : (
              <EditPlaceDialog place={open} onClose={close} />
            ))}
        </Column>
      )}
    </ReadScreen>
  );
}
