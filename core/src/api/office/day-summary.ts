// The summary of the day that an Owner can have mailed each night.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';

const choice = z.object({ on: z.boolean() });
const OWN = { path: '/day-summary', access: 'business.manage', apps: ANY_APP, output: choice } as const;

export const daySummaryApi = endpoints({
  getDaySummary: {
    ...OWN,
    method: 'GET',
    summary: "Learn whether the day's summary is mailed to oneself each night",
    input: field.nothing,
  },
  setDaySummary: {
    ...OWN,
    method: 'PUT',
    summary: "Start or stop one's own nightly mail, which is in the language of this request",
    input: choice,
  },
});
