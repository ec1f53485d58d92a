// Why an invoice cannot have the date that was asked for.
import { type Day, formatDay, formatMonth, type Month } from '../../rules/calendar.ts';
import { refusals } from '../refusals.ts';

export const refuseInvoiceDate = refusals({
  dated_in_future: () => ({
    status: 400,
    field: 'issuedOn',
    en: 'An invoice cannot be dated after today.',
    hi: 'इनवॉइस पर आज के बाद की तारीख नहीं डल सकती।',
  }),
  dated_in_another_year: ({ year }: { year: string }) => ({
    status: 400,
    field: 'issuedOn',
    en: `An invoice must be dated within the current financial year, ${year}.`,
    hi: `इनवॉइस की तारीख चालू वित्त वर्ष ${year} की ही होनी चाहिए।`,
  }),
  dated_in_filed_month: ({ month }: { month: Month }) => ({
    status: 409,
    field: 'issuedOn',
    en: `${formatMonth(month)} is marked as filed, so an invoice cannot be dated in or before it.`,
    hi: `${formatMonth(month, 'hi')} का रिटर्न भरा जा चुका है, इसलिए इनवॉइस पर उस महीने या उससे पहले की तारीख नहीं डल सकती।`,
  }),
  dated_within_period: ({ to }: { to: Day }) => ({
    status: 400,
    field: 'issuedOn',
    en: `An invoice for deliveries up to ${formatDay(to)} cannot be dated before that day.`,
    hi: `${formatDay(to, 'medium', 'hi')} तक की डिलीवरी के इनवॉइस पर उससे पहले की तारीख नहीं डल सकती।`,
  }),
});
