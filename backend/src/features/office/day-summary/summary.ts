// A day's figures, as the text of a mail.
import {
  addDays,
  clockTimeOf,
  type Day,
  dayOf,
  formatDay,
  type Moment,
  startOfDay,
} from '@pedhi/core/rules/calendar';
import type { Language, Wording } from '@pedhi/core/rules/language';
import { formatRupees } from '@pedhi/core/rules/money';
import { type SQL, sql } from 'drizzle-orm';
import type { Mail } from '../../../adapters/mail.ts';
import { found } from '../../../db/prepared.ts';
import type { Scope } from '../../../db/scope.ts';
import { isToDeposit } from '../../billing/cheques/register.ts';
import { overdueOn } from '../../billing/ledger/overdue.ts';

const MAILED_AT = '22:00';

/** The latest day whose summary is due. Before the hour it is yesterday, so that a night of downtime loses none. */
export function lastDayToMail(now: Moment): Day {
  return addDays(dayOf(now), clockTimeOf(now) >= MAILED_AT ? 0 : -1);
}

interface Figure {
  name: Wording;
  /** A select of one amount for each record that counts. */
  amounts: SQL;
  /** The summary leaves this figure out on a day when it has no records. */
  rare?: true;
}

function figuresOf(day: Day): Figure[] {
  const thatDay = (moment: string): SQL =>
    sql`${sql.raw(moment)} >= ${startOfDay(day)} and ${sql.raw(moment)} < ${startOfDay(addDays(day, 1))}`;
  const taken = (which: SQL): SQL =>
    sql`select amount from payments where ${thatDay('at')} and status = 'captured' and not cheque and ${which}`;
  return [
    {
      name: { en: 'Orders taken', hi: 'ऑर्डर मिले' },
      amounts: sql`select total from orders where ${thatDay('created_at')} and status <> 'cancelled'`,
      rare: true,
    },
    {
      name: { en: 'Billed', hi: 'बिल बने' },
      amounts: sql`select total from invoices where issued_on = ${day} and status <> 'cancelled'`,
    },
    {
      name: { en: 'Credit notes', hi: 'क्रेडिट नोट' },
      amounts: sql`select total from credit_notes where issued_on = ${day}`,
      rare: true,
    },
    { name: { en: 'Collected in cash', hi: 'नकद वसूली' }, amounts: taken(sql`method = 'cash'`) },
    {
      name: { en: 'Collected by UPI, bank or card', hi: 'UPI, बैंक या कार्ड से वसूली' },
      amounts: taken(sql`method <> 'cash'`),
    },
    {
      name: { en: 'Cheques taken', hi: 'चेक मिले' },
      amounts: sql`select amount from payments where ${thatDay('at')} and cheque and status <> 'failed'`,
      rare: true,
    },
    {
      name: { en: 'Cheques cleared', hi: 'चेक पास हुए' },
      amounts: sql`select amount from payments where ${thatDay('decided_at')} and cheque and status = 'captured'`,
      rare: true,
    },
    {
      name: { en: 'Cheques bounced', hi: 'चेक बाउंस हुए' },
      amounts: sql`select amount from payments where ${thatDay('bounced_at')} and cheque and status = 'failed'`,
      rare: true,
    },
    {
      name: { en: 'Deliveries that failed', hi: 'डिलीवरी जो नहीं हो सकीं' },
      amounts: sql`select orders.total from deliveries join orders on orders.id = order_id
        where ${thatDay('finished_at')} and deliveries.status = 'failed'`,
      rare: true,
    },
    {
      name: { en: 'Cheques to deposit next', hi: 'अब जमा करने के चेक' },
      amounts: sql`select amount from payments where ${isToDeposit(addDays(day, 1))}`,
      rare: true,
    },
    {
      name: { en: 'Customers owe', hi: 'ग्राहकों पर बकाया' },
      amounts: sql`select balance from customers where balance > 0`,
    },
    {
      name: { en: 'Of which overdue', hi: 'इसमें तारीख निकला' },
      amounts: sql`select * from (select ${overdueOn(day)} as late from customers where balance > 0) debtors where late > 0`,
      rare: true,
    },
  ];
}

const WORDS = {
  subject: { en: 'summary of', hi: 'दिन का हिसाब,' },
  stop: {
    en: 'To stop this mail, switch off "Mail me the day\'s summary" in Business settings.',
    hi: 'यह ईमेल रोकने के लिए व्यापार की सेटिंग में "दिन का हिसाब मुझे ईमेल करें" बंद करें।',
  },
} satisfies Record<string, Wording>;

export async function summaryMail(
  { db, business }: Scope,
  day: Day,
  language: Language,
): Promise<Omit<Mail, 'to'>> {
  const lines: string[] = [];
  for (const { name, amounts, rare } of figuresOf(day)) {
    const { rows } = await db.execute<{ count: number; total: number }>(
      sql`select count(*) as count, coalesce(sum(amount), 0)::bigint as total from (${amounts}) counted (amount)`,
    );
    const { count, total } = found(rows);
    if (count > 0 || !rare) lines.push(`${name[language]}: ${formatRupees(total)} (${count})`);
  }
  const subject = `${business.legalName}: ${WORDS.subject[language]} ${formatDay(day, 'long', language)}`;
  return { subject, text: [subject, '', ...lines, '', WORDS.stop[language]].join('\n') };
}
