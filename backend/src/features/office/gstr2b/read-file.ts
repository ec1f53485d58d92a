// Reads the portal's GSTR-2B JSON, in the layout with items and in the later one without.
import { anyText, day, month, signedPaise } from '@pedhi/core/api/fields';
import { MAX_GSTR2B_MEGABYTES, refuseGstr2b } from '@pedhi/core/api/office/gstr2b';
import { Refusal } from '@pedhi/core/api/refusals';
import type { Day, Month } from '@pedhi/core/rules/calendar';
import { cleanGstin } from '@pedhi/core/rules/gstin';
import { type Reported, reportedKey } from '@pedhi/core/rules/gstr2b';
import { sumAmounts } from '@pedhi/core/rules/tax-sums';
import { z } from 'zod';
import { unpackJsonFiles } from '../../../zip.ts';
import { isZip } from '../imports/read-xlsx.ts';

export type ReportedDocument = Reported & { key: string; amends: string | null; supplierName: string };

export interface Gstr2bFile {
  gstin: string;
  month: Month;
  generatedOn: Day | null;
  documents: ReportedDocument[];
}

const MOST_UNPACKED_MEGABYTES = 3 * MAX_GSTR2B_MEGABYTES;

const gstin = anyText(20).min(1).transform(cleanGstin);
const number = z.union([z.string(), z.int().transform(String)]).pipe(anyText(40).min(1));
const portalDay = z
  .string()
  .transform((text) => text.trim().replace(/^(\d\d)[-/](\d\d)[-/](\d{4})$/, '$3-$2-$1'))
  .pipe(day);
const portalMonth = z
  .string()
  .transform((text) => `${text.slice(2)}-${text.slice(0, 2)}`)
  .pipe(month);
const rupees = z
  .union([z.number(), z.string().regex(z.regexes.number).transform(Number)])
  .nullish()
  .transform((value) => Math.round((value ?? 0) * 100))
  .pipe(signedPaise);
const listOf = <Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const amounts = z.object({ txval: rupees, igst: rupees, cgst: rupees, sgst: rupees });
const paper = amounts.extend({
  dt: portalDay,
  items: listOf(amounts),
  rev: z.string().nullish(),
  itcavl: z.string().nullish(),
  rsn: z.string().nullish(),
});
const noteType = z
  .enum(['C', 'D'])
  .transform((type): Reported['kind'] => (type === 'C' ? 'credit_note' : 'debit_note'));
const invoice = paper.extend({ inum: number, oinum: number.nullish(), oidt: portalDay.nullish() });
const note = paper.extend({
  ntnum: number,
  typ: noteType,
  ontnum: number.nullish(),
  ontdt: portalDay.nullish(),
  onttyp: noteType.nullish(),
});
const suppliers = listOf(
  z.object({ ctin: gstin, trdnm: anyText(300).nullish(), inv: listOf(invoice), nt: listOf(note) }),
);
const sections = z.object({ b2b: suppliers, cdnr: suppliers, b2ba: suppliers, cdnra: suppliers }).nullish();
const statement = z.object({
  gstin,
  rtnprd: portalMonth,
  gendt: portalDay.nullish(),
  docdata: sections,
  docRejdata: sections,
});

function whyNoCredit({ rev, itcavl, rsn }: z.output<typeof paper>): Reported['noCredit'] {
  if (rev === 'Y') return 'reverse_charge';
  if (itcavl !== 'N') return null;
  return rsn === 'P' ? 'place_of_supply' : rsn === 'C' ? 'too_late' : 'other';
}

/** Amendments come last, so that they replace an original in the same file. */
function documentsIn(given: z.output<typeof sections>, rejected: boolean): ReportedDocument[] {
  const { b2b = [], cdnr = [], b2ba = [], cdnra = [] } = given ?? {};
  return [...b2b, ...cdnr, ...b2ba, ...cdnra].flatMap(({ ctin, trdnm, inv, nt }) => {
    const papers = [
      ...inv.map((each) => ({
        ...each,
        named: { kind: 'invoice' as const, number: each.inum },
        was: { kind: 'invoice' as const, number: each.oinum, date: each.oidt },
      })),
      ...nt.map((each) => ({
        ...each,
        named: { kind: each.typ, number: each.ntnum },
        was: { kind: each.onttyp ?? each.typ, number: each.ontnum, date: each.ontdt },
      })),
    ];
    return papers.map(({ named, was, ...each }) => {
      const identity = { ...named, gstin: ctin, date: each.dt };
      const priced = each.items.length > 0 ? each.items : [each];
      return {
        ...identity,
        ...sumAmounts(priced.map(({ txval, ...tax }) => ({ ...tax, taxable: txval }))),
        key: reportedKey(identity),
        amends: was.number
          ? reportedKey({ gstin: ctin, kind: was.kind, number: was.number, date: was.date ?? each.dt })
          : null,
        supplierName: trdnm || ctin,
        noCredit: rejected ? 'rejected' : whyNoCredit(each),
      };
    });
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw refuseGstr2b.not_gstr2b();
  }
}

function readStatement(bytes: Uint8Array): Gstr2bFile {
  const json = parseJson(bytes);
  const inside = z.object({ data: z.looseObject({}) }).safeParse(json).data?.data ?? json;
  if (!z.object({ rtnprd: z.string() }).safeParse(inside).success) throw refuseGstr2b.not_gstr2b();
  const { data, error } = statement.safeParse(inside);
  if (!data) throw refuseGstr2b.gstr2b_damaged({ at: z.core.toDotPath(error.issues[0]?.path ?? []) });
  return {
    gstin: data.gstin,
    month: data.rtnprd,
    generatedOn: data.gendt ?? null,
    documents: [...documentsIn(data.docRejdata, true), ...documentsIn(data.docdata, false)],
  };
}

/** One statement for a JSON file, and one for each JSON file in a zip. */
export async function readGstr2b(file: Uint8Array): Promise<[Gstr2bFile, ...Gstr2bFile[]]> {
  if (!isZip(file)) return [readStatement(file)];
  const parts = await unpackJsonFiles(file, MOST_UNPACKED_MEGABYTES).catch((fault: unknown) => {
    throw fault instanceof Refusal ? fault : refuseGstr2b.not_gstr2b();
  });
  const [first, ...rest] = parts.map(readStatement);
  if (!first) throw refuseGstr2b.not_gstr2b();
  return [first, ...rest];
}
