// GSTR-1 as files, whole or in parts that the portal takes in one upload.
import type { Download } from '@pedhi/core/api/fields';
import { sumBy } from '@pedhi/core/rules/exact';
import { type Gstr1Table, intoUploads } from '@pedhi/core/rules/gst-returns';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { found } from '../../../db/prepared.ts';
import { gstr1Csv } from './gstr1-csv.ts';
import { gstr1Json } from './gstr1-json.ts';
import { jsonDownload } from './json-download.ts';
import type { Gstr1 } from './return-figures.ts';

const DOCUMENT_TABLES = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const;
const NO_SUMMARIES = { b2cs: [], nil: [], hsn_b2b: [], hsn_b2c: [], docs: [] };

/**
 * Splits the return, or one table, into files that the portal takes. The summaries all go in the first, and no
 * document is split.
 */
export function partsOf(gstr1: Gstr1, only?: Gstr1Table): Gstr1[] {
  const tables = DOCUMENT_TABLES.filter((table) => !only || table === only);
  const documents = tables.flatMap((table) =>
    groupsOf(
      gstr1[table].map((supply) => ({ table, supply })),
      ({ supply }) => supply.number,
    ),
  );
  const summaries = only ? [] : (Object.keys(NO_SUMMARIES) as Gstr1Table[]);
  const taken = sumBy(summaries, (table) => gstr1[table].length);
  return intoUploads(documents, taken).map((rows, index) => {
    const part = { ...gstr1, ...(index > 0 && NO_SUMMARIES) };
    for (const table of tables)
      part[table] = rows.filter((row) => row.table === table).map(({ supply }) => supply);
    return part;
  });
}

export async function gstr1File(
  whole: Gstr1,
  { table, part }: { table?: Gstr1Table; part?: number },
): Promise<Download> {
  const parts = part ? partsOf(whole, table) : [whole];
  const gstr1 = found([parts[(part ?? 1) - 1]]);
  const name = ['GSTR1', whole.period.label, table, parts.length > 1 && `part-${part}-of-${parts.length}`]
    .filter(Boolean)
    .join('-');
  return table ? gstr1Csv(gstr1, table, name) : jsonDownload(name, await gstr1Json(gstr1));
}
