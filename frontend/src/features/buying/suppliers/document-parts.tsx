// What the screens of bills, receipts, notes, payments and orders share.
import type { GoodsLine, PurchaseBillLine } from '@pedhi/core/api/buying/purchase-bills';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { RestLater } from '@/src/components/later';
import { Beside, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { usePacks } from '@/src/components/use-packs';
import { NumberAndDay } from '@/src/features/billing/invoices/bill-parts';
import { useFormat } from '@/src/i18n/use-format';

interface SupplierDocument {
  supplierId: string;
  supplierName: string;
  date: string;
  note: string | null;
  cancelledAt: string | null;
  cancelReason: string | null;
}

interface HeadProps {
  document: SupplierDocument;
  heading: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The lead card, and the way to the supplier. */
export function DocumentHead({ document, heading, badge, children }: HeadProps): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const { supplierId, date, note, cancelReason } = document;
  return (
    <>
      <Card lead gap="sm">
        {!!badge && <Row wrap>{badge}</Row>}
        <NumberAndDay bill={{ number: heading, issuedOn: date }} />
        {children}
        {!!note && <Fact label={t('common:note')} value={note} />}
        {!!cancelReason && <Fact label={t('common:reason')} value={cancelReason} />}
      </Card>
      <ListRow
        avatar
        title={document.supplierName}
        subtitle={t('supplier')}
        onPress={() => router.push(`/supplier/${supplierId}`)}
      />
    </>
  );
}

interface CancelButtonProps {
  label: string;
  message: string;
  onCancel: (reason: string) => Promise<unknown>;
}

export function CancelButton({ label, message, onCancel }: CancelButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button kind="quiet" icon="close-circle-outline" label={label} onPress={() => setAsking(true)} />
      {asking && (
        <ReasonDialog
          title={label}
          message={message}
          confirmLabel={label}
          onSubmit={onCancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function NewButton({ label, href }: { label: string; href: string }): ReactElement {
  const { t } = useTranslation();
  return <Button compact icon="add" label={t('new')} spokenLabel={label} onPress={() => router.push(href)} />;
}

/** Adds a supplier, if there is one, to the address of a list or a form. */
export function forSupplier(path: string, supplierId: string | undefined): string {
  return supplierId ? `${path}?supplierId=${supplierId}` : path;
}

interface ShownGoods extends Pick<GoodsLine, 'description' | 'unit' | 'qty'> {
  packSize?: number | null;
  batch?: PurchaseBillLine['batch'];
}

/** "24 pcs (2 cases)". */
export function useGoodsWords(): (line: Omit<ShownGoods, 'description'>) => string {
  const format = useFormat();
  const packs = usePacks();
  return ({ qty, ...goods }) => {
    const cases = packs(qty, goods);
    return cases ? `${format.quantity(qty, goods.unit)} (${cases})` : format.quantity(qty, goods.unit);
  };
}

const LINES_IN_SIGHT = 8;

interface GoodsListProps<Line> {
  lines: Line[];
  /** The figure beside a line, in place of its quantity, and the words under it. */
  pricing?: (line: Line) => { amount: string; terms: (string | false | 0)[] };
}

export function GoodsList<Line extends ShownGoods>({ lines, pricing }: GoodsListProps<Line>): ReactElement {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const goodsWords = useGoodsWords();
  const packs = usePacks();
  const batchWords = ({ batch }: Line): (string | false | 0 | null | undefined)[] => [
    batch && t('batchNamed', { number: batch.number }),
    batch?.mrp && `MRP ${formatRupees(batch.mrp)}`,
    batch?.expiresOn && t('expires', { day: format.day(batch.expiresOn) }),
  ];
  return (
    <Card gap="sm">
      <RestLater inSight={LINES_IN_SIGHT}>
        {lines.map((line, index) => {
          const priced = pricing?.(line);
          const terms = priced ? [goodsWords(line), ...priced.terms] : [packs(line.qty, line)];
          const captions = [terms, batchWords(line)].map((words) => words.filter(Boolean).join(' · '));
          return (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Beside
                end={<Text type="value">{priced?.amount ?? format.quantity(line.qty, line.unit)}</Text>}
              >
                <Text type="value">{line.description}</Text>
                {captions.filter(Boolean).map((caption) => (
                  <Text key={caption} type="caption" ink="secondary">
                    {caption}
                  </Text>
                ))}
              </Beside>
            </Fragment>
          );
        })}
      </RestLater>
    </Card>
  );
}
