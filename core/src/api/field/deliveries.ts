// Deliveries: the schedule, the driver's outcomes and the manager's approval.
import { z } from 'zod';
import { GOODS_APPS } from '../../rules/apps.ts';
import {
  DELIVERY_STATUSES,
  type DeliveryStage,
  DOOR_METHODS,
  LATE_DECISIONS,
} from '../../rules/delivery-states.ts';
import type { Wording } from '../../rules/language.ts';
import { UNITS } from '../../rules/quantity.ts';
import { bulkResult, manyIds } from '../bulk.ts';
import { containerCount, MAX_CONTAINER_KINDS } from './containers.ts';
import { delivery, deliveryDetail } from './delivery-records.ts';
import { pickedLot } from '../catalogue/godowns.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { datedTableQuery, tablePageOf } from '../paging.ts';
import { refusals } from '../refusals.ts';
import { fieldsOf, seenVersion, versioned } from '../versions.ts';
import { partsAddUpTo, paymentParts } from '../billing/payments.ts';

export const assignment = z.object({ assignedTo: field.id, scheduledFor: field.day });
export type Assignment = z.infer<typeof assignment>;

/** When it really happened, for a report that waited on the phone. */
const at = field.moment.optional();

const doorReport = z.object({
  collected: field.paise,
  method: z.enum(DOOR_METHODS).default('cash'),
  /** For a cheque, or money taken in more than one way. */
  parts: paymentParts,
  proofNote: field.note,
  /** What the shop turned away, by the position of the order's line. */
  refused: z
    .array(z.object({ position: z.int().min(0), qty: field.level }))
    .max(field.MAX_LINES)
    .optional(),
  /** The order as the phone showed it. If it has been edited since, these goods count and not `refused`. */
  seen: z
    .object({
      total: field.paise,
      accepted: z
        .array(z.object({ productId: field.id, unitPrice: field.paise, qty: field.qty }))
        .max(2 * field.MAX_LINES),
    })
    .optional(),
  /** `fulls` follows from the goods accepted, unless the driver counted otherwise. */
  swaps: z
    .array(z.object({ containerId: field.id, fulls: containerCount.optional(), empties: containerCount }))
    .max(MAX_CONTAINER_KINDS)
    .optional(),
  at,
});
export type DoorReport = z.infer<typeof doorReport>;

const loadLine = z.object({
  productId: z.string(),
  name: z.string(),
  unit: z.enum(UNITS),
  packSize: z.number().nullable(),
  qty: z.number(),
});
export type LoadLine = z.infer<typeof loadLine>;

const loadSheet = z.object({
  stops: z.number(),
  lines: z.array(loadLine),
  /** Where the lines' goods are pulled from, in a business with godowns or batches. */
  lots: z.array(pickedLot).optional(),
  /** From the deliveries that were finished that day. A sheet that release 1.0 gave, or saved on a phone, has none. */
  back: z
    .object({
      notAccepted: z.array(loadLine),
      /** The goods of failed deliveries, which stay held for their orders. */
      undelivered: z.array(loadLine),
      empties: z.array(z.object({ containerId: z.string(), name: z.string(), count: z.number() })),
    })
    .optional(),
});
export type LoadSheet = z.infer<typeof loadSheet>;

export const versionedDelivery = versioned(deliveryDetail, fieldsOf(assignment));

export const deliveryApi = endpoints({
  listDeliveries: {
    method: 'GET',
    path: '/deliveries',
    summary: "List deliveries; today's include the overdue, and delivery staff get their own",
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: datedTableQuery('customer').safeExtend({
      date: field.day.optional(),
      assignedTo: field.id.optional(),
      status: z.enum([...DELIVERY_STATUSES, 'late']).optional(),
    }),
    output: tablePageOf(delivery),
  },
  getDelivery: {
    method: 'GET',
    path: '/deliveries/:id',
    summary: 'Read a delivery with its goods',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId,
    output: versionedDelivery,
  },
  createDelivery: {
    method: 'POST',
    path: '/deliveries',
    summary: 'Schedule a confirmed order',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: assignment.extend({ orderId: field.id }),
    output: versionedDelivery,
    creates: true,
  },
  scheduleMany: {
    method: 'POST',
    path: '/deliveries/schedule',
    summary: 'Schedule many confirmed orders for one person and day',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: assignment.extend({ orderIds: manyIds }),
    output: bulkResult,
  },
  getLoadSheet: {
    method: 'GET',
    path: '/deliveries/load-sheet',
    summary: "Add up a day's goods that are still to be delivered, and the goods and empties coming back",
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: z.object({ date: field.day, assignedTo: field.id.optional() }),
    output: loadSheet,
  },
  moveDelivery: {
    method: 'PATCH',
    path: '/deliveries/:id',
    summary: 'Move a delivery that has not started to another person or day',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ ...assignment.partial().shape, ...seenVersion }),
    output: versionedDelivery,
  },
  startDelivery: {
    method: 'POST',
    path: '/deliveries/:id/start',
    summary: 'Set out with one delivery',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend({ at }),
    output: versionedDelivery,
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
    summary: 'Mark a delivery delivered; from a driver who no longer has it, this is kept as a late report',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend(doorReport.shape).check(partsAddUpTo('collected')),
    output: versionedDelivery,
  },
  failDelivery: {
    method: 'POST',
    path: '/deliveries/:id/fail',
    summary: 'Mark a delivery failed, which returns its order to confirmed',
    access: 'deliveries.work',
    apps: GOODS_APPS,
    input: field.byId.extend({ reason: field.reason, at }),
    output: versionedDelivery,
  },
  approveDelivery: {
    method: 'POST',
    path: '/deliveries/:id/approve',
    summary: 'Approve a delivered delivery, which restocks and credits any goods turned away',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: field.byId,
    output: versionedDelivery,
  },
  approveMany: {
    method: 'POST',
    path: '/deliveries/approve',
    summary: 'Approve many delivered deliveries',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: z.object({ ids: manyIds }),
    output: bulkResult,
  },
  decideLateReport: {
    method: 'POST',
    path: '/deliveries/:id/late-reports/:reportId',
    summary: 'Accept a late report, which delivers the order, or dismiss it; its money stays recorded',
    access: 'deliveries.manage',
    apps: GOODS_APPS,
    input: field.byId.extend({ reportId: field.id, decision: z.enum(LATE_DECISIONS) }),
    output: versionedDelivery,
  },
});

const STAGE_WORDS: Record<DeliveryStage, Wording> = {
  scheduled: { en: 'has not been made yet', hi: 'अभी हुई नहीं है' },
  on_the_way: { en: 'is on the way', hi: 'रास्ते में है' },
  delivered: { en: 'has already been made', hi: 'पहले ही हो चुकी है' },
  approved: { en: 'has already been approved', hi: 'पहले ही मंज़ूर हो चुकी है' },
  failed: { en: 'was marked failed', hi: '“नहीं हो सकी” दर्ज हो चुकी है' },
  withdrawn: { en: 'was withdrawn when the order was cancelled', hi: 'ऑर्डर रद्द होने पर हटा ली गई थी' },
};

export const refuseDelivery = refusals({
  delivery_reassigned: ({ number }: { number: string }) => ({
    status: 404,
    en: `The delivery of ${number} has been given to someone else.`,
    hi: `${number} की डिलीवरी किसी और को दे दी गई है।`,
  }),
  nothing_accepted: () => ({
    status: 400,
    en: 'Nothing was accepted. Mark the delivery as failed instead.',
    hi: 'ग्राहक ने कुछ भी नहीं लिया। इसे “नहीं हो सकी” दर्ज करें।',
  }),
  late_report_decided: () => ({
    status: 409,
    en: 'This report has already been accepted or dismissed.',
    hi: 'यह रिपोर्ट पहले ही मानी या खारिज की जा चुकी है।',
  }),
  wrong_delivery_state: ({ number, stage }: { number: string; stage: DeliveryStage }) => ({
    status: 409,
    en: `The delivery of ${number} ${STAGE_WORDS[stage].en}, so this cannot be done.`,
    hi: `${number} की डिलीवरी ${STAGE_WORDS[stage].hi}, इसलिए यह नहीं हो सकता।`,
  }),
});
