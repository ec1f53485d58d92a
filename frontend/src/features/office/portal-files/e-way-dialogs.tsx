// Takes the vehicle for an e-way bill file, and the number that the portal gave.
import { portalFileApi, type PortalStanding } from '@pedhi/core/api/office/portal-files';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { FormDialog } from '@/src/components/form/form-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { useDevice } from '@/src/device/device';

const { makeEWayBillFile, recordEWayBill } = portalFileApi;
const CAPITALS = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function VehicleDialog({
  invoiceIds,
  onClose,
}: {
  invoiceIds: string[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('portalFiles');
  const { files } = useDevice();
  const write = useWrite();
  const form = useSchemaForm(makeEWayBillFile.input, { invoiceIds });
  return (
    <FormDialog
      title={t('eWayBills')}
      confirmLabel={t('download')}
      form={form}
      onSubmit={async (load) => files.share(await write(makeEWayBillFile, load))}
      onClose={onClose}
    >
      <TextField name="vehicle" label={t('vehicle')} {...CAPITALS} />
    </FormDialog>
  );
}

interface NumberProps {
  id: string;
  /** Given where the vehicle is known and can be corrected too. */
  recorded?: PortalStanding['eWayBill'];
  onClose: () => void;
}

export function NumberDialog({ id, recorded, onClose }: NumberProps): ReactElement {
  const { t } = useTranslation(['portalFiles', 'common']);
  const write = useWrite();
  const form = useSchemaForm(recordEWayBill.input, { id, ...recorded });
  return (
    <FormDialog
      title={t('eWayBill')}
      confirmLabel={t('common:save')}
      form={form}
      onSubmit={(given) => write(recordEWayBill, given)}
      onClose={onClose}
    >
      <TextField name="number" label={t('number')} inputMode="numeric" />
      {recorded !== undefined && <TextField name="vehicle" label={t('vehicle')} optional {...CAPITALS} />}
    </FormDialog>
  );
}
