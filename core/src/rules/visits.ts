// What a day in the field adds up to.
import { sumBy } from './exact.ts';

/** `colleague` is a visit by whoever had the route earlier that day. */
export const VISIT_KINDS = ['order', 'payment', 'no_order', 'colleague'] as const;
export type VisitKind = (typeof VISIT_KINDS)[number];

/** In visiting order, each once. */
export function outletsOn(routes: readonly { customerIds: string[] }[]): string[] {
  return [...new Set(routes.flatMap(({ customerIds }) => customerIds))];
}

/** An order that the server refused was never placed. Money is counted all the same, since it was taken. */
export function totalOf(
  visits: readonly { kind: VisitKind; amount: number; refused?: boolean }[],
  kind: VisitKind,
): { count: number; amount: number } {
  const ofKind = visits.filter((visit) => visit.kind === kind && !(kind === 'order' && visit.refused));
  return { count: ofKind.length, amount: sumBy(ofKind, ({ amount }) => amount) };
}

export function byOutlet<Visit extends { customerId: string }>(
  visits: readonly Visit[],
): Map<string, Visit[]> {
  const groups = new Map<string, Visit[]>();
  for (const visit of visits) groups.set(visit.customerId, [...(groups.get(visit.customerId) ?? []), visit]);
  return groups;
}
