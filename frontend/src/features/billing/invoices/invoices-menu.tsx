// The rest of billing, reached from the list of invoices.
import { creditNoteApi } from '@pedhi/core/api/billing/credit-notes';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { IconButton } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { ListRow } from '@/src/components/list-row';

const ENTRIES = [
  { name: 'many', icon: 'documents', href: '/invoice/many', needs: invoiceRunApi.invoiceEachOrder },
  { name: 'period', icon: 'calendar', href: '/invoice/period', needs: invoiceRunApi.createPeriodInvoice },
  { name: 'creditNotes', icon: 'arrow-undo', href: '/credit-notes', needs: creditNoteApi.listCreditNotes },
  {
    name: 'settings',
    icon: 'settings',
    href: '/invoice-settings',
    needs: invoiceSettingsApi.updateInvoiceSettings,
  },
] as const;

export function InvoicesMenu(): ReactElement {
  const { t } = useTranslation('invoices');
  const can = useCan();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('menu')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('menu')} onClose={() => setOpen(false)}>
          {ENTRIES.filter(({ needs }) => can(needs)).map(({ name, icon, href }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(name)}
              subtitle={t(`${name}Hint`)}
              onPress={() => {
                setOpen(false);
                router.push(href);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
