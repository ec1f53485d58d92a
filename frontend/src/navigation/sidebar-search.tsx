// The search box at the top of the sidebar, and the shortcuts that work on every screen.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { searchApi } from '@pedhi/core/api/office/search';
import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCan, useMember } from '@/src/auth/use-session';
import { Icon } from '@/src/components/icon';
import { useBoxStyle } from '@/src/components/input-box';
import { KeyCap, useOnComputer, useShortcuts } from '@/src/components/keys';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { SearchDialog } from '@/src/features/office/search/search-dialog';
import { size, space } from '@/src/theme/tokens';

const SEARCH_KEY = 'Ctrl+K';

export function SidebarSearch(): ReactElement | null {
  const { t } = useTranslation(['search', 'common', 'invoices', 'purchases']);
  const can = useCan();
  const buys = useMember().business.tradeFeatures.includes('buying');
  const here = usePathname();
  const onComputer = useOnComputer();
  const boxStyle = useBoxStyle({});
  const [open, setOpen] = useState(false);
  const maySearch = can(searchApi.searchEverything);
  // Tally opens a sale and a purchase with the same keys.
  const forms = (
    [
      { key: 'F8', path: '/invoice/new', label: t('invoices:new'), offered: can(invoiceApi.createInvoice) },
      {
        key: 'F9',
        path: '/purchase-bill/new',
        label: t('purchases:newBill'),
        offered: buys && can(purchaseBillApi.createPurchaseBill),
      },
    ] as const
  ).filter(({ offered }) => offered);
  useShortcuts({
    [SEARCH_KEY]: maySearch ? () => setOpen(true) : undefined,
    ...Object.fromEntries(forms.map(({ key, path }) => [key, () => here !== path && router.push(path)])),
  });

  if (!maySearch) return null;
  return (
    <>
      <Touchable aria-label={t('title')} onPress={() => setOpen(true)} style={[boxStyle, styles.box]}>
        <Icon name="search" size={18} ink="faint" />
        <Column grow>
          <Text ink="secondary">{t('common:search')}</Text>
        </Column>
        {onComputer && <KeyCap name={SEARCH_KEY} />}
      </Touchable>
      {open && (
        <SearchDialog
          shortcuts={forms.map(({ key, label }) => [key, label])}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ box: { minHeight: size.touch, marginHorizontal: space.sm } });
