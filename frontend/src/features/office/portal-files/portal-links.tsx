// The ways from the list of invoices to the portals' files, for a business that has use for them.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { portalFileApi } from '@pedhi/core/api/office/portal-files';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';
import { today } from '@/src/i18n/use-format';
import { space } from '@/src/theme/tokens';

export const lastWeek = (): Day => addDays(today(), -7);

export function PortalLinks(): ReactElement | null {
  const { t } = useTranslation('portalFiles');
  const eInvoicing = useRead(invoiceSettingsApi.getInvoiceSettings, {}).data?.eInvoicing;
  const toCarry = !!useRead(portalFileApi.listNeedingEWayBill, { from: lastWeek(), limit: 1 }).data?.items
    .length;
  if (!eInvoicing && !toCarry) return null;
  return (
    <Row wrap style={styles.links}>
      {eInvoicing && (
        <Button
          compact
          kind="second"
          icon="qr-code-outline"
          label={t('needsIrn')}
          onPress={() => router.push('/needs-irn')}
        />
      )}
      {toCarry && (
        <Button
          compact
          kind="second"
          icon="bus-outline"
          label={t('eWayBills')}
          onPress={() => router.push('/e-way-bills')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { marginVertical: space.xs } });
