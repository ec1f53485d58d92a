// A load sheet: a manager's from the server, and a driver's added up on the phone so that it needs no signal.
import { deliveryApi, type LoadSheet } from '@pedhi/core/api/field/deliveries';
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import type { Day } from '@pedhi/core/rules/calendar';
import { isOpen } from '@pedhi/core/rules/delivery-states';
import { asReported, broughtBack, sumByProduct } from '@pedhi/core/rules/van-load';
import { type Read, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { useRound } from './use-round';

function sheetOf(round: DeliveryDetail[]): LoadSheet {
  const open = round.filter(isOpen);
  const isOver = ({ orderStatus }: DeliveryDetail): boolean =>
    orderStatus === 'delivered' || orderStatus === 'returned';
  const own = round.filter((stop) => stop.status !== 'failed' || !isOver(stop));
  const late = round.flatMap((stop) =>
    stop.lateReports
      .filter(({ decision }) => !decision && !isOver(stop))
      .map((report) => asReported(stop, report)),
  );
  return {
    stops: open.length,
    lines: sumByProduct(open.flatMap(({ lines }) => lines)),
    back: broughtBack(
      [...own, ...late],
      round.flatMap(({ containers }) => containers),
    ),
  };
}

export function useLoadSheet(date: Day, assignedTo: string | undefined): Read<LoadSheet> {
  const manages = useCan()('deliveries.manage');
  const fromServer = useRead(deliveryApi.getLoadSheet, { date, assignedTo }, { enabled: manages });
  const round = useRound(date);
  return manages ? fromServer : { ...round, data: round.data && sheetOf(round.data) };
}
