// A card link that is waiting to be paid.
import type { PaymentDetail } from '@pedhi/core/api/billing/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '@/src/api/use-polling';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';

const WATCH_EVERY_MS = 4000;

/** While this shows, the screen refreshes by itself, since the customer may be paying at the counter. */
export function OpenCardLink({ link }: { link: NonNullable<PaymentDetail['link']> }): ReactElement {
  const { t } = useTranslation('cardLinks');
  const format = useFormat();
  const queries = useQueryClient();
  usePolling(WATCH_EVERY_MS, () => queries.invalidateQueries({}, { cancelRefetch: false }));
  if (!link.url) return <Notice tone="warning" message={t('making')} />;
  const sent = link.sentTo ? t('sentTo', { phone: formatPhone(link.sentTo) }) : t('notSent');
  return (
    <Notice
      icon="time"
      title={t('waiting')}
      message={`${sent} ${t('validUntil', { time: format.moment(link.expiresAt) })}`}
    >
      <Text type="caption" ink="info" selectable>
        {link.url}
      </Text>
    </Notice>
  );
}

export function ShareLinkButton({ url, amount }: { url: string; amount: number }): ReactElement {
  const { t } = useTranslation('cardLinks');
  const { files } = useDevice();
  const text = t('shareText', {
    business: useMember().business.legalName,
    amount: formatRupees(amount),
    url,
  });
  return <Button icon="share-social" label={t('share')} onPress={() => files.shareText(text)} />;
}
