// What may be done to a delivery at each stage. The table picks the buttons and guards the write.
import type { Day, Moment } from './calendar.ts';

export const DELIVERY_STATUSES = ['scheduled', 'delivered', 'failed', 'approved'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

/** The methods that a delivery's money can name by itself. A cheque or a split comes as parts. */
export const DOOR_METHODS = ['cash', 'upi'] as const;

/** What a manager may decide about a "Delivered" that came after the delivery was taken from the driver. */
export const LATE_DECISIONS = ['accepted', 'dismissed'] as const;

/** A delivery's status stays `scheduled` while it is on the way, and after its order is cancelled. */
export type DeliveryStage = DeliveryStatus | 'on_the_way' | 'withdrawn';
export type DeliveryAction = 'move' | 'start' | 'deliver' | 'fail' | 'approve';

export interface DeliveryProgress {
  status: DeliveryStatus;
  startedAt: Moment | null;
  withdrawnAt: Moment | null;
}

const ACTIONS: Record<DeliveryStage, readonly DeliveryAction[]> = {
  scheduled: ['move', 'start', 'deliver', 'fail'],
  on_the_way: ['deliver', 'fail'],
  delivered: ['approve'],
  approved: [],
  failed: [],
  withdrawn: [],
};

export function stageOf({ status, startedAt, withdrawnAt }: DeliveryProgress): DeliveryStage {
  if (withdrawnAt) return 'withdrawn';
  return status === 'scheduled' && startedAt ? 'on_the_way' : status;
}

export function allows(delivery: DeliveryProgress, action: DeliveryAction): boolean {
  return ACTIONS[stageOf(delivery)].includes(action);
}

/** Still to be delivered. */
export function isOpen(delivery: DeliveryProgress): boolean {
  return allows(delivery, 'deliver');
}

/** The driver has been there, whatever came of it. A delivery withdrawn with its order is neither open nor done. */
export function isDone(delivery: DeliveryProgress): boolean {
  return !isOpen(delivery) && stageOf(delivery) !== 'withdrawn';
}

export function isOverdue(delivery: DeliveryProgress & { scheduledFor: Day }, today: Day): boolean {
  return isOpen(delivery) && delivery.scheduledFor < today;
}
