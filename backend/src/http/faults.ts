// Answers anything thrown as a refusal.
import { Refusal, refuse } from '@pedhi/core/api/refusals';
import type { Language } from '@pedhi/core/rules/language';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { databaseError } from '../db/connection.ts';
import { REQUEST_ID_HEADER } from './request-log.ts';

const BY_DATABASE_CODE: Record<string, () => Refusal> = {
  // Foreign keys include the business, so another business's id fails like one that does not exist.
  '23503': refuse.not_found,
  '23505': refuse.already_exists,
};

export function asRefusal(fault: unknown): Refusal | undefined {
  if (fault instanceof Refusal) return fault;
  if (fault instanceof URIError) return refuse.no_such_endpoint();
  return BY_DATABASE_CODE[databaseError(fault)?.code ?? '']?.();
}

/** Gives a reply or a page the refusal's status and, where it names a wait, Retry-After. */
export function withStatusOf(response: Response, { reason, details }: Refusal): Response {
  if (details && 'seconds' in details) response.set('Retry-After', String(details.seconds));
  return response.status(reason.status);
}

export function sendFault(log: Logger, response: Response, fault: unknown, language: Language): void {
  const known = asRefusal(fault);
  if (!known) log.error({ fault, requestId: response.get(REQUEST_ID_HEADER) }, 'request failed');
  const refusal = known ?? refuse.server_fault();
  withStatusOf(response, refusal).json(refusal.toBody(language));
}
