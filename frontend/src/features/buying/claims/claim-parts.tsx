// What the list of claims, a claim and its form share.
import type { ClaimLine } from '@pedhi/core/api/buying/claims';
import type { ClaimStatus } from '@pedhi/core/rules/claims';
import { formatRupees } from '@pedhi/core/rules/money';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { Card, Section } from '@/src/components/card';
import { Beside, Divider } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

const TONES = {
  open: 'warning',
  partly_settled: 'info',
  settled: 'accent',
  closed: 'accent',
  cancelled: 'danger',
} as const;

export function ClaimBadge({ status }: { status: ClaimStatus }): ReactElement {
  const { t } = useTranslation('claims');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}

export function ClaimLines({ lines }: { lines: ClaimLine[] }): ReactElement {
  const { t } = useTranslation('claims');
  const format = useFormat();
  return (
    <>
      {groupsOf(lines, ({ kind }) => kind).map((ofKind) => (
        <Section key={ofKind[0].kind} title={t(`kind.${ofKind[0].kind}`)}>
          <Card gap="sm">
            {ofKind.map(({ description, qty, unit, rate, amount }, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <Beside end={<Text type="value">{formatRupees(amount)}</Text>}>
                  <Text type="value">{description}</Text>
                  {qty > 0 && (
                    <Text type="caption" ink="secondary">
                      {`${format.quantity(qty, unit)} × ${rate ? formatRupees(rate) : t('noRate')}`}
                    </Text>
                  )}
                </Beside>
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </>
  );
}
