// Sends the customer their order as plain text, for a chat app.
import type { Order } from '@pedhi/core/api/selling/orders';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { IconButton } from '@/src/components/button';
import { usePacks } from '@/src/components/use-packs';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';

export function ShareButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { business } = useMember();
  const { files } = useDevice();
  const format = useFormat();
  const packs = usePacks();
  const asText = (): string =>
    [
      business.legalName,
      `${order.number} · ${format.moment(order.createdAt)}`,
      order.customerName,
      '',
      ...order.lines.map(
        (line) => `${line.name}: ${packs(line.qty, line) ?? format.quantity(line.qty, line.unit)}`,
      ),
      ...order.freeLines.map(
        (line) => `${line.name}: ${format.quantity(line.qty, line.unit)} · ${t('free')}`,
      ),
      '',
      `${t('total')}: ${formatRupees(order.total)}`,
    ].join('\n');
  return (
    <IconButton icon="share-social-outline" label={t('share')} onPress={() => files.shareText(asText())} />
  );
}
