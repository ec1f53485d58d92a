// Reads a whole report, a page at a time.
import { reportTableApi } from '@pedhi/core/api/office/report-tables';

export async function readReport(member, query, limit = 100) {
  const first = await member.call(reportTableApi.getReport, { ...query, limit });
  const rows = [...first.items];
  for (let { nextCursor: cursor } = first; cursor;) {
    const page = await member.call(reportTableApi.getReport, { ...query, limit, cursor });
    rows.push(...page.items);
    cursor = page.nextCursor;
  }
  return { ...first.summary, rows };
}

export const cellsOf = async (member, query) =>
  (await readReport(member, query)).rows.map(({ cells }) => cells);
