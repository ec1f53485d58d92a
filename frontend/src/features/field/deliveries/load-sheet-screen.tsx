// What to put on the van in the morning, and what to count off it in the evening.
import type { LoadLine, LoadSheet } from '@pedhi/core/api/field/deliveries';
import { printRunApi } from '@pedhi/core/api/office/printing';
import type { Day } from '@pedhi/core/rules/calendar';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { groupsByKey } from '@pedhi/core/rules/tax-sums';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { IconButton } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { DayStepper } from '@/src/components/day-picker';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { PrintButton } from '@/src/components/share-document-button';
import { usePacks } from '@/src/components/use-packs';
import { useDevice } from '@/src/device/device';
import { useStaff } from '@/src/features/team/members/staff-field';
import { usePickWords } from '@/src/features/catalogue/stock/goods-to-pick';
import { today, useFormat } from '@/src/i18n/use-format';
import { PersonChips } from './person-chips';
import { useLoadSheet } from './use-load-sheet';

const SIDES = ['out', 'back'] as const;
const WHY_BACK = { notAccepted: 'warning', undelivered: 'danger', empties: 'info' } as const;

interface SheetRow {
  id: string;
  name: string;
  quantity: string;
  packs?: string | null;
  /** The places and batches to pull it from. */
  from?: string;
  why?: keyof typeof WHY_BACK;
}

function useRows(sheet: LoadSheet | undefined): Record<(typeof SIDES)[number], SheetRow[]> | undefined {
  const format = useFormat();
  const inPacks = usePacks();
  const pickWords = usePickWords();
  if (!sheet) return undefined;
  const lotsOf = groupsByKey(sheet.lots ?? [], (lot) => lot.productId);
  const pulledFrom = (productId: string): string =>
    (lotsOf.get(productId) ?? [])
      .filter(pickWords)
      .map((lot) => `${pickWords(lot)}: ${formatQuantity(lot.qty)}`)
      .join(', ');
  const goods = (lines: LoadLine[], why?: SheetRow['why']): SheetRow[] =>
    lines.map((line) => ({
      id: line.productId,
      name: line.name,
      quantity: format.quantity(line.qty, line.unit),
      packs: inPacks(line.qty, line),
      from: why ? undefined : pulledFrom(line.productId),
      why,
    }));
  const { notAccepted = [], undelivered = [], empties = [] } = sheet.back ?? {};
  return {
    out: goods(sheet.lines),
    back: [
      ...goods(notAccepted, 'notAccepted'),
      ...goods(undelivered, 'undelivered'),
      ...empties.map(({ containerId, name, count }): SheetRow => ({
        id: containerId,
        name,
        quantity: formatQuantity(count),
        why: 'empties',
      })),
    ],
  };
}

export function LoadSheetScreen(opened: { date?: Day; assignedTo?: string }): ReactElement {
  const { t } = useTranslation(['deliveries', 'common', 'printing']);
  const format = useFormat();
  const { files } = useDevice();
  const can = useCan();
  const manages = can('deliveries.manage');
  const [date, setDate] = useState(opened.date ?? today);
  const [assignedTo, setAssignedTo] = useState(opened.assignedTo || undefined);
  const [chosenSide, setSide] = useState<(typeof SIDES)[number]>();
  const staff = useStaff('deliveries.work', { enabled: manages }).data;
  const sheet = useLoadSheet(date, assignedTo);
  const rows = useRows(sheet.data);
  const side = chosenSide ?? (rows?.out.length === 0 && rows.back.length > 0 ? 'back' : 'out');
  const shown = rows?.[side] ?? [];
  const subtitle = [
    format.day(date),
    staff?.find(({ userId }) => userId === assignedTo)?.name,
    side === 'out' ? t('count', { count: sheet.data?.stops ?? 0 }) : t('load.back'),
  ]
    .filter(Boolean)
    .join(' · ');

  function share(): Promise<void> {
    const lines = shown.map(
      ({ name, quantity, packs, from, why }) =>
        `${name}: ${packs ?? quantity}${from ? ` (${from})` : ''}${why ? ` (${t(`back.${why}`)})` : ''}`,
    );
    return files.shareText([t('loadSheet'), subtitle, '', ...lines].join('\n'));
  }

  return (
    <Screen
      title={t('loadSheet')}
      subtitle={subtitle}
      scroll={false}
      footer={
        shown.length > 0 && (
          <Row wrap>
            <PrintButton
              grow
              document={printRunApi.printLoadSheet}
              input={{ date, assignedTo }}
              label={t('printing:loadSheet')}
            />
            {side === 'out' && can(printRunApi.printInvoices) && (
              <PrintButton
                grow
                document={printRunApi.printInvoices}
                input={{ loadedOn: date, assignedTo }}
                label={t('printing:vanBills')}
              />
            )}
          </Row>
        )
      }
      action={
        shown.length > 0 && (
          <IconButton icon="share-social-outline" label={t('common:share')} onPress={share} />
        )
      }
    >
      {manages && <DayStepper value={date} onChange={setDate} />}
      {manages && <PersonChips value={assignedTo} onChange={setAssignedTo} />}
      <Chips
        label={t('view')}
        options={SIDES.map((value) => ({ value, label: t(`load.${value}`) }))}
        value={side}
        onChange={setSide}
      />
      <PagedList
        list={{ ...localList(shown), ...sheet, data: rows && shown }}
        keyOf={({ id, why }) => `${id} ${why}`}
        empty={{ icon: 'clipboard', title: t(`load.${side}.none`), hint: t(`load.${side}.noneHint`) }}
        renderRow={({ name, packs, from, quantity, why }) => (
          <ListRow
            title={name}
            subtitle={[packs, from].filter(Boolean).join(' · ')}
            amount={quantity}
            badges={why && <Badge label={t(`back.${why}`)} tone={WHY_BACK[why]} />}
          />
        )}
      />
    </Screen>
  );
}
