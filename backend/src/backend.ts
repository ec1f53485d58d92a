// Puts the server together: adapters, database, jobs and app. Whoever calls this does the listening.
import { fileURLToPath } from 'node:url';
import type { Express } from 'express';
import { httpCardGateway } from './adapters/card-gateway.ts';
import { createLog } from './adapters/log.ts';
import { smtpMailer } from './adapters/mail.ts';
import { httpSmsSender } from './adapters/sms.ts';
import { createApp } from './app.ts';
import { connect, requireDatabase } from './db/connection.ts';
import { openJobQueue } from './db/job-queue.ts';
import { migrateDatabase } from './db/migrate.ts';
import { allJobs } from './jobs/all-jobs.ts';
import type { Adapters, Services } from './services.ts';
import type { Settings } from './settings.ts';
import { createTurns } from './turns.ts';

// The same folders from src/ and from dist/.
const MIGRATIONS = new URL('../migrations', import.meta.url);
const WEB_APP = new URL('../../web/client/dist', import.meta.url);

export interface Backend {
  app: Express;
  services: Services;
  close(): Promise<void>;
}

export function realAdapters(settings: Settings): Adapters {
  return {
    clock: () => new Date().toISOString(),
    mail: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    sms: settings.SMS_URL ? httpSmsSender(settings.SMS_URL, settings.SMS_KEY) : null,
    gateway: settings.GATEWAY_URL ? httpCardGateway(settings.GATEWAY_URL) : null,
    log: createLog(settings.LOG_LEVEL),
  };
}

export async function openBackend(settings: Settings, adapters: Adapters): Promise<Backend> {
  const db = connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, adapters.log);
  await requireDatabase(db);
  await migrateDatabase(db, fileURLToPath(MIGRATIONS));
  const jobs = await openJobQueue(db, adapters.log, allJobs);
  const services: Services = {
    ...adapters,
    settings,
    db,
    jobs,
    turns: createTurns(settings.DATABASE_POOL_SIZE),
  };
  for (const job of allJobs) await jobs.work(job.name, (data) => job.run(services, data));
  return {
    app: createApp(services, fileURLToPath(WEB_APP)),
    services,
    async close() {
      await jobs.stop();
      await db.$client.end();
    },
  };
}
