// The rest of buying, reached from the top of Purchases.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Row } from '@/src/components/layout';

const ENTRIES = [
  { name: 'suppliers', icon: 'business-outline', href: '/suppliers', needs: 'suppliers.read' },
  { name: 'toOrder', icon: 'clipboard-outline', href: '/purchase-orders', needs: 'goods.receive' },
  { name: 'receipts', icon: 'download-outline', href: '/goods-receipts', needs: 'costs.read' },
  { name: 'payments', icon: 'wallet-outline', href: '/supplier-payments', needs: 'costs.read' },
  { name: 'notes', icon: 'arrow-undo-outline', href: '/supplier-notes', needs: 'costs.read' },
  { name: 'claims', icon: 'flag-outline', href: '/claims', needs: 'costs.read' },
] as const;

export function PurchasesMenu(): ReactElement {
  const { t } = useTranslation('purchases');
  const can = useCan();
  return (
    <Row wrap>
      {ENTRIES.filter(({ needs }) => can(needs)).map(({ name, icon, href }) => (
        <Button
          key={name}
          compact
          grow
          kind="quiet"
          icon={icon}
          label={t(name)}
          onPress={() => router.push(href)}
        />
      ))}
    </Row>
  );
}
