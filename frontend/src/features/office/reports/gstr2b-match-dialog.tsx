// One document as the portal and the books each have it, and a person's word on whether the two are one.
import { gstr2bApi, type Gstr2bRow } from '@pedhi/core/api/office/gstr2b';
import { canBeConfirmed, type MatchStatus } from '@pedhi/core/rules/gstr2b';
import { formatRupees } from '@pedhi/core/rules/money';
import { HEADS } from '@pedhi/core/rules/set-off';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Dialog } from '@/src/components/dialog';
import { Column, Divider, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

type Booked = NonNullable<Gstr2bRow['booked']>;
type Paper = Omit<Booked, 'id' | 'record'>;

export const MATCH_TONES: Record<MatchStatus, Tone> = {
  exact: 'accent',
  suggested: 'info',
  mismatch: 'warning',
  not_in_books: 'neutral',
  not_in_2b: 'warning',
};

const RECORDS: Record<Booked['record'], (id: string) => Href> = {
  bill: (id) => `/purchase-bill/${id}`,
  note: (id) => `/supplier-note/${id}`,
  expense: (id) => `/expense/${id}`,
};

function SideBySide({ row: { reported, booked } }: { row: Gstr2bRow }): ReactElement {
  const { t } = useTranslation(['inputCredit', 'common']);
  const format = useFormat();
  const papers = [reported, booked].filter((paper) => paper !== null);
  const facts: [string, (paper: Paper) => string][] = [
    [t('number'), ({ number }) => number],
    [t('common:date'), ({ date }) => format.day(date)],
    [t('common:gstin'), ({ gstin }) => gstin],
    [t('common:taxableValue'), ({ taxable }) => formatRupees(taxable)],
    ...HEADS.filter((head) => papers.some((paper) => paper[head])).map((head): (typeof facts)[number] => [
      head.toUpperCase(),
      (paper) => formatRupees(paper[head]),
    ]),
  ];
  return (
    <Column gap="sm">
      <Row spread>
        {reported && <Text type="label">{t('onPortal', { month: format.month(reported.month) })}</Text>}
        {booked && <Text type="label">{t('inBooks')}</Text>}
      </Row>
      <Divider />
      {facts.map(([label, show]) => {
        const values = [...new Set(papers.map(show))];
        return (
          <Column key={label} gap="none">
            <Text type="caption" ink="secondary">
              {label}
            </Text>
            <Row spread wrap>
              {papers.map((paper, side) => (
                <Text key={side} type="value" ink={values.length > 1 ? 'warning' : 'main'}>
                  {show(paper)}
                </Text>
              ))}
            </Row>
          </Column>
        );
      })}
    </Column>
  );
}

export function MatchDialog({ row, onClose }: { row: Gstr2bRow; onClose: () => void }): ReactElement {
  const { t } = useTranslation('inputCredit');
  const write = useWrite();
  const { status, confirmed, reported, booked } = row;
  const pair = reported && booked && { reportedKey: reported.key, recordId: booked.id };
  const confirmable = status !== 'exact' && !!reported && !!booked && canBeConfirmed(reported, booked);
  async function decide(same: boolean): Promise<void> {
    if (pair) await write(gstr2bApi.decideGstr2bMatch, { ...pair, same });
    onClose();
  }
  function openRecord({ record, id }: Booked): void {
    onClose();
    router.push(RECORDS[record](id));
  }
  return (
    <Dialog title={row.supplierName} onClose={onClose}>
      <Notice tone={MATCH_TONES[status]} message={t(`advice.${confirmable ? 'suggested' : status}`)} />
      {!!reported?.noCredit && <Notice tone="danger" message={t(`noCredit.${reported.noCredit}`)} />}
      <SideBySide row={row} />
      {confirmable && <Button label={t('same')} onPress={() => decide(true)} />}
      {pair && (confirmed || status !== 'exact') && (
        <Button kind="second" label={t('notSame')} onPress={() => decide(false)} />
      )}
      {booked && <Button kind="quiet" label={t('openRecord')} onPress={() => openRecord(booked)} />}
    </Dialog>
  );
}
