// The QR code that a customer scans to pay an amount. It is drawn on the phone, so it needs no signal.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { formatRupees } from '@pedhi/core/rules/money';
import { qrDrawing } from '@pedhi/core/rules/qr-code';
import { upiLink } from '@pedhi/core/rules/upi';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useCopiedWork } from '@/src/sync/use-copy';

const WIDTH = 200;

function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { side, path } = useMemo(() => qrDrawing(text), [text]);
  // Black on white in either theme, as scanners expect.
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={WIDTH} height={WIDTH} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

/** `note` shows beside the payment in the business's bank or UPI app. */
export function UpiCode({ amount, note }: { amount: number; note: string }): ReactElement | null {
  const { t } = useTranslation('collecting');
  const { legalName } = useMember().business;
  const atTheOffice = useCan()(invoiceSettingsApi.getInvoiceSettings);
  const settings = useRead(invoiceSettingsApi.getInvoiceSettings, {}, { enabled: atTheOffice }).data;
  const copied = useCopiedWork('upiId').data;
  const upiId = settings ? settings.upiId : copied;
  if (!(amount > 0) || !Number.isSafeInteger(amount)) return null;
  if (!upiId)
    return (
      <Text type="caption" ink="faint">
        {t('noUpiId')}
      </Text>
    );
  const label = t('scanToPay', { amount: formatRupees(amount) });
  return (
    <Column gap="xs" align="center">
      <QrCode text={upiLink({ upiId, name: legalName, amount, note })} label={label} />
      <Text type="value" align="center">
        {label}
      </Text>
      <Text type="caption" ink="secondary" align="center">
        {t('upiCheck', { upiId })}
      </Text>
    </Column>
  );
}
