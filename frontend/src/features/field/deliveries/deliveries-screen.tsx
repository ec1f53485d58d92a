// Deliveries: the whole schedule for a manager, and one's own round for delivery staff.
import type { ReactElement } from 'react';
import { useCan } from '@/src/auth/use-session';
import { RoundScreen } from './round-screen';
import { ScheduleScreen } from './schedule-screen';

export function DeliveriesScreen(): ReactElement {
  return useCan()('deliveries.manage') ? <ScheduleScreen /> : <RoundScreen />;
}
