// Deliveries: the schedule, the driver's outcomes and the manager's approval.
import { z } from 'zod';
import { GOODS_APPS } from '../rules/apps.ts';
import { DELIVERY_STATUSES, type DeliveryStage, DOOR_METHODS } from '../rules/delivery-states.ts';
import type { Wording } from '../rules/language.ts';
import { bulkResult, manyIds } from './bulk.ts';
import { delivery, deliveryDetail } from './delivery-records.ts';
import { endpoints } from './endpoint.ts';
import * as field from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { refusals } from './refusals.ts';

export const assignment = z.object({ assignedTo: field.id, scheduledFor: field.day });
export type Assignment = z.infer<typeof assignment>;

/** When it really happened, for a report that waited on the phone. */
const at = field.moment.optional();

export const deliveryApi = endpoints({
  listDeliveries: {
    method: 'GET',
    path: '/deliveries',
    summary: "List deliveries; today's include the overdue, and delivery staff get their own",
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: pageQuery.extend({
      date: field.day.optional(),
      assignedTo: field.id.optional(),
      status: z.enum(DELIVERY_STATUSES).optional(),
    }),
    output: pageOf(delivery),
  },
  getDelivery: {
    method: 'GET',
    path: '/deliveries/:id',
    summary: 'Read a delivery with its goods',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId,
    output: deliveryDetail,
  },
  createDelivery: {
    method: 'POST',
    path: '/deliveries',
    summary: 'Schedule a confirmed order',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: assignment.extend({ orderId: field.id }),
    output: deliveryDetail,
    creates: true,
  },
  moveDelivery: {
    method: 'PATCH',
    path: '/deliveries/:id',
    summary: 'Move a delivery that has not started to another person or day',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: field.byId.extend(assignment.partial().shape),
    output: deliveryDetail,
  },
  startDelivery: {
    method: 'POST',
    path: '/deliveries/:id/start',
    summary: 'Set out with one delivery',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend({ at }),
    output: deliveryDetail,
  },
  startTrip: {
    method: 'POST',
    path: '/deliveries/start',
    summary: 'Set out with many deliveries',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: z.object({ ids: manyIds, at }),
    output: bulkResult,
  },
  deliver: {
    method: 'POST',
    path: '/deliveries/:id/deliver',
    summary: 'Mark a delivery delivered, with the money taken at the door',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend({
      collected: field.paise,
      method: z.enum(DOOR_METHODS).default('cash'),
      proofNote: field.note,
      at,
    }),
    output: deliveryDetail,
  },
  failDelivery: {
    method: 'POST',
    path: '/deliveries/:id/fail',
    summary: 'Mark a delivery failed, which returns its order to confirmed',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend({ reason: field.reason, at }),
    output: deliveryDetail,
  },
  approveDelivery: {
    method: 'POST',
    path: '/deliveries/:id/approve',
    summary: 'Approve a delivered delivery',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: field.byId,
    output: deliveryDetail,
  },
});

const STAGE_WORDS: Record<DeliveryStage, Wording> = {
  scheduled: { en: 'has not been made yet', hi: 'अभी हुई नहीं है' },
  on_the_way: { en: 'is on the way', hi: 'रास्ते में है' },
  delivered: { en: 'has already been made', hi: 'पहले ही हो चुकी है' },
  approved: { en: 'has already been approved', hi: 'पहले ही मंज़ूर हो चुकी है' },
  failed: { en: 'was marked failed', hi: 'असफल दर्ज हो चुकी है' },
  withdrawn: { en: 'was withdrawn when the order was cancelled', hi: 'ऑर्डर रद्द होने पर हटा ली गई थी' },
};

export const refuseDelivery = refusals({
  wrong_delivery_state: ({ number, stage }: { number: string; stage: DeliveryStage }) => ({
    status: 409,
    en: `The delivery of ${number} ${STAGE_WORDS[stage].en}, so this cannot be done.`,
    hi: `${number} की डिलीवरी ${STAGE_WORDS[stage].hi}, इसलिए यह नहीं हो सकता।`,
  }),
});
