// What the server is handed at start, and hands on to everything else.
import type { Moment } from '@pedhi/core/rules/calendar';
import type { Logger } from 'pino';
import type { CardGateway } from './adapters/card-gateway.ts';
import type { Mailer } from './adapters/mail.ts';
import type { SmsSender } from './adapters/sms.ts';
import type { PooledDb } from './db/connection.ts';
import type { JobQueue } from './db/job-queue.ts';
import type { Settings } from './settings.ts';
import type { Turns } from './turns.ts';

export interface Adapters {
  clock: () => Moment;
  mail: Mailer;
  /** Null when the server has no SMS_URL. */
  sms: SmsSender | null;
  /** Null when the server has no GATEWAY_URL. */
  gateway: CardGateway | null;
  log: Logger;
}

export interface Services extends Adapters {
  settings: Settings;
  /** Sees every business. Never use it while a transaction is open: it would wait for a second connection. */
  db: PooledDb;
  jobs: JobQueue;
  turns: Turns;
}

/** Work that runs outside any request, and is retried until it succeeds. */
export interface Job<Data extends object = object> {
  name: string;
  /** A cron expression in Indian time, for work that starts by itself. */
  schedule?: string;
  run(services: Services, data: Data): Promise<void>;
}

/** All that it takes to ask for a job. */
export type JobName<Data extends object> = Pick<Job<Data>, 'name'> & Partial<Job<Data>>;
