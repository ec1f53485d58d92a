// The parts of a delivery's screen: where it goes, its goods, and how far it has got.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { isOpen } from '@pedhi/core/rules/delivery-states';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Beside, Column, Divider, Row } from '@/src/components/layout';
import { Steps } from '@/src/components/steps';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { usePacks } from '@/src/components/use-packs';
import { MapButton } from '@/src/features/catalogue/customers/map-button';
import { useFormat } from '@/src/i18n/use-format';
import { usePartsText } from '@/src/features/billing/payments/payment-row';
import { DeliveryBadges } from './delivery-row';

interface Props {
  delivery: DeliveryDetail;
}

export function PlaceCard({ delivery }: Props): ReactElement {
  const { place } = delivery;
  return (
    <Card lead>
      <Row wrap gap="xs">
        <DeliveryBadges delivery={delivery} />
      </Row>
      <Column gap="xs">
        <Text type="figure">{place.name}</Text>
        {!!place.address && (
          <Text ink="secondary" selectable>
            {place.address}
          </Text>
        )}
        {!!place.phone && (
          <Text ink="secondary" selectable>
            {formatPhone(place.phone)}
          </Text>
        )}
      </Column>
      {(!!place.phone || place.lat !== null) && (
        <Row>
          <CallButton name={place.name} phone={place.phone} />
          <MapButton place={place} />
        </Row>
      )}
    </Card>
  );
}

export function MoneyTiles({ delivery }: Props): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const { orderTotal, refusedValue, amountDue, earlierDues, collected, reversed, method, parts } = delivery;
  const partsText = usePartsText();
  const paidOtherwise = orderTotal - refusedValue - collected - amountDue;
  return (
    <Tiles>
      {!isOpen(delivery) && (
        <Tile
          tone={method ? 'accent' : undefined}
          label={t('collected')}
          value={formatRupees(collected)}
          caption={
            method === 'split' && parts && reversed === 0
              ? partsText(parts)
              : method
                ? t(`common:method.${method}`)
                : t(reversed > 0 ? 'reversed' : 'onCredit')
          }
        />
      )}
      <Tile
        tone={amountDue > 0 ? 'warning' : undefined}
        label={t('amountDue')}
        value={formatRupees(amountDue)}
        caption={paidOtherwise > 0 ? t('alreadyPaid', { amount: formatRupees(paidOtherwise) }) : undefined}
      />
      {earlierDues > 0 && <Tile label={t('earlierDues')} value={formatRupees(earlierDues)} />}
    </Tiles>
  );
}

export function GoodsCard({ delivery }: Props): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const format = useFormat();
  const inPacks = usePacks();
  const { orderTotal, refusedValue } = delivery;
  return (
    <Section title={t('common:items')}>
      <Card gap="sm">
        {delivery.lines.map((line) => {
          const accepted = addQuantities(line.qty, -line.refusedQty);
          const packs = inPacks(accepted, line);
          return (
            <Fragment key={line.position}>
              <Beside end={<Text type="amount">{format.quantity(accepted, line.unit)}</Text>}>
                <Text type="value">{line.name}</Text>
                {!!packs && (
                  <Text type="caption" ink="secondary">
                    {packs}
                  </Text>
                )}
                {line.refusedQty > 0 && (
                  <Text type="caption" ink="warning">
                    {t('notAccepted', { qty: format.quantity(line.refusedQty, line.unit) })}
                  </Text>
                )}
              </Beside>
              <Divider />
            </Fragment>
          );
        })}
        <Fact label={t('orderTotal')} value={formatRupees(orderTotal)} />
        {refusedValue > 0 && (
          <Fact label={t('acceptedTotal')} value={formatRupees(orderTotal - refusedValue)} />
        )}
      </Card>
    </Section>
  );
}

export function ProgressCard({ delivery }: Props): ReactElement {
  const { t } = useTranslation('deliveries');
  const format = useFormat();
  const { scheduledFor, assigneeName, startedAt, finishedAt, approvedAt, proofNote } = delivery;
  const reached = (at: string | null, note?: string | null): { done: boolean; caption: string } => ({
    done: at !== null,
    caption: [at && format.moment(at), note].filter(Boolean).join(' · '),
  });
  return (
    <Section title={t('progress')}>
      <Steps
        steps={[
          {
            label: t('stage.scheduled'),
            done: true,
            caption: `${format.day(scheduledFor, 'weekday')} · ${assigneeName}`,
          },
          { label: t('stage.on_the_way'), ...reached(startedAt) },
          { label: t('stage.delivered'), ...reached(finishedAt, proofNote) },
          { label: t('stage.approved'), ...reached(approvedAt) },
        ]}
      />
    </Section>
  );
}
