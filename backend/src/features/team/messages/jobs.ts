// Mail and text messages that go out after a write commits. Never put a token or a sign-in code in one.
import { sql } from 'drizzle-orm';
import type { Mail } from '../../../adapters/mail.ts';
import type { Sms } from '../../../adapters/sms.ts';
import type { Transaction } from '../../../db/scope.ts';
import type { Job } from '../../../services.ts';

export const sendMail: Job<Mail> = { name: 'send-mail', run: ({ mail }, message) => mail.send(message) };

export const sendSms: Job<Sms> = { name: 'send-sms', run: async ({ sms }, message) => sms?.send(message) };

/** Drops the queue's mail to an address, and its record of any finished mail that names the address. */
export async function forgetMailTo({ db }: Transaction, email: string): Promise<void> {
  for (const table of ['pgboss.job', 'pgboss.archive'])
    await db.execute(sql`delete from ${sql.raw(table)} where name = ${sendMail.name}
      and (data->>'to' = ${email} or (state > 'active' and strpos(data->>'text', ${email}) > 0))`);
}

export const messageJobs: Job[] = [sendMail, sendSms];
