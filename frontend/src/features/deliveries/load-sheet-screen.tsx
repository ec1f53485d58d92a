// What to put on the van: a day's goods that are still to be delivered, by product.
import { deliveryApi, type LoadLine } from '@pedhi/core/api/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/delivery-records';
import type { OutputOf } from '@pedhi/core/api/endpoint';
import type { Day } from '@pedhi/core/rules/calendar';
import { isOpen } from '@pedhi/core/rules/delivery-states';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { DayStepper } from '@/src/components/day-picker';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { usePacks } from '@/src/components/use-packs';
import { useDevice } from '@/src/device/device';
import { useStaff } from '@/src/features/members/staff-field';
import { today, useFormat } from '@/src/i18n/use-format';
import { PersonChips } from './person-chips';
import { useRound } from './use-round';

interface Load {
  date?: Day;
  assignedTo?: string;
}

export function LoadSheetButton({
  iconOnly,
  date,
  assignedTo = '',
}: Load & { date: Day; iconOnly?: boolean }): ReactElement {
  const { t } = useTranslation('deliveries');
  return (
    <Button
      compact
      kind="quiet"
      icon="clipboard-outline"
      iconOnly={iconOnly}
      label={t('loadSheet')}
      onPress={() => router.push(`/load-sheet?date=${date}&assignedTo=${assignedTo}`)}
    />
  );
}

/** A driver's sheet is added up on the phone, so that it needs no signal. */
function sheetOf(stops: DeliveryDetail[]): OutputOf<typeof deliveryApi.getLoadSheet> {
  const byProduct = new Map<string, LoadLine>();
  for (const line of stops.flatMap(({ lines }) => lines))
    byProduct.set(line.productId, {
      ...line,
      qty: addQuantities(line.qty, byProduct.get(line.productId)?.qty ?? 0),
    });
  return { stops: stops.length, lines: [...byProduct.values()].sort((a, b) => a.name.localeCompare(b.name)) };
}

export function LoadSheetScreen(opened: Load): ReactElement {
  const { t } = useTranslation(['deliveries', 'common']);
  const format = useFormat();
  const inPacks = usePacks();
  const { files } = useDevice();
  const manages = useCan()('deliveries.manage');
  const [date, setDate] = useState(opened.date ?? today());
  const [assignedTo, setAssignedTo] = useState(opened.assignedTo || undefined);
  const person = useStaff('deliveries.work', { enabled: manages }).data?.find(
    ({ userId }) => userId === assignedTo,
  );
  const fromServer = useRead(deliveryApi.getLoadSheet, { date, assignedTo }, { enabled: manages });
  const round = useRound(date);
  const sheet = manages ? fromServer : { ...round, data: round.data && sheetOf(round.data.filter(isOpen)) };
  const { stops = 0, lines = [] } = sheet.data ?? {};
  const subtitle = [format.day(date), person?.name, t('count', { count: stops })].filter(Boolean).join(' · ');

  function share(): Promise<void> {
    const goods = lines.map(
      (line) => `${line.name}: ${inPacks(line.qty, line) ?? format.quantity(line.qty, line.unit)}`,
    );
    return files.shareText([t('loadSheet'), subtitle, '', ...goods].join('\n'));
  }

  return (
    <Screen
      title={t('loadSheet')}
      subtitle={subtitle}
      scroll={false}
      action={
        stops > 0 && <IconButton icon="share-social-outline" label={t('common:share')} onPress={share} />
      }
    >
      {manages && <DayStepper value={date} onChange={setDate} />}
      {manages && <PersonChips value={assignedTo} onChange={setAssignedTo} />}
      <PagedList
        list={{ ...localList(lines), ...sheet, data: sheet.data?.lines }}
        keyOf={({ productId }) => productId}
        empty={{ icon: 'clipboard', title: t('nothingToLoad'), hint: t('nothingToLoadHint') }}
        renderRow={(line) => (
          <ListRow
            title={line.name}
            subtitle={inPacks(line.qty, line)}
            amount={format.quantity(line.qty, line.unit)}
          />
        )}
      />
    </Screen>
  );
}
