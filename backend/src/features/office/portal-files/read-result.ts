// Finds the signed QR codes in the portal's result. Each portal lays its file out differently, so only the tokens are read.
import { anyText, day, moment } from '@pedhi/core/api/fields';
import { MAX_RESULT_MEGABYTES, refusePortalFile } from '@pedhi/core/api/office/portal-files';
import { Refusal } from '@pedhi/core/api/refusals';
import { z } from 'zod';
import { eachInBatches } from '../../../batches.ts';
import { unpackJsonFiles } from '../../../zip.ts';
import { readCsv } from '../imports/read-csv.ts';
import { isZip, readXlsx } from '../imports/read-xlsx.ts';

const MOST_UNPACKED_MEGABYTES = 3 * MAX_RESULT_MEGABYTES;
const MOST_NESTING = 6;
// An RS256 signature has 342 characters or more, so a token that a spreadsheet cut short is not taken.
// No QR code holds more than 2,331, and the signed invoice, which is longer, is not wanted.
const TOKEN = /(?<![\w-])eyJ[\w-]{10,600}\.(eyJ[\w-]{10,1000})\.[\w-]{342,700}(?![\w-])/g;
const ACK_NUMBER = /(?<![\w.-])\d{15}(?![\w-])/;

const contents = z.object({
  SellerGstin: z.string(),
  BuyerGstin: z.string(),
  DocNo: anyText(16),
  DocTyp: z.string(),
  DocDt: z
    .string()
    .transform((text) => text.split('/').reverse().join('-'))
    .pipe(day),
  TotInvVal: z.coerce.number(),
  Irn: z.string().toLowerCase(),
  IrnDt: z
    .string()
    .transform((text) => `${text.replace(' ', 'T')}+05:30`)
    .pipe(moment),
});

export type SignedResult = z.output<typeof contents> & { signedQr: string; ackNumber: string | null };

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Each object's own values, as one row. */
function rowsOfJson(value: unknown, depth = 0): unknown[][] {
  if (!value || typeof value !== 'object' || depth > MOST_NESTING) return [];
  const values: unknown[] = Object.values(value);
  return [
    values.filter((each) => typeof each !== 'object'),
    ...values.flatMap((each) => rowsOfJson(each, depth + 1)),
  ];
}

async function rowsOf(file: Uint8Array): Promise<unknown[][]> {
  const jsonRows = (bytes: Uint8Array): unknown[][] => rowsOfJson(parseJson(new TextDecoder().decode(bytes)));
  if (!isZip(file)) {
    const rows = jsonRows(file);
    return rows.length > 0 ? rows : readCsv(file, (top) => Math.max(0, ...top.map((cells) => cells.length)));
  }
  const parts = await unpackJsonFiles(file, MOST_UNPACKED_MEGABYTES);
  if (parts.length > 0) return parts.flatMap(jsonRows);
  return (await readXlsx(file)).flatMap(({ data }) => data);
}

export async function readResult(file: Uint8Array): Promise<SignedResult[]> {
  const rows = await rowsOf(file).catch((fault: unknown) => {
    throw fault instanceof Refusal ? fault : refusePortalFile.no_irn_in_file();
  });
  const byIrn = new Map<string, SignedResult>();
  await eachInBatches(rows, (cells) => {
    const text = cells.join(' ');
    const results = [...text.matchAll(TOKEN)].flatMap(([signedQr, middle = '']) => {
      const claims = z
        .object({ data: z.string() })
        .safeParse(parseJson(Buffer.from(middle, 'base64url').toString()));
      const { data } = contents.safeParse(parseJson(claims.data?.data ?? ''));
      return data ? { ...data, signedQr } : [];
    });
    // With two results in a row, there is no telling whose number it is.
    const ackNumber = results.length === 1 ? (ACK_NUMBER.exec(text)?.[0] ?? null) : null;
    for (const result of results) byIrn.set(result.Irn, { ...result, ackNumber });
  });
  if (byIrn.size === 0) throw refusePortalFile.no_irn_in_file();
  return [...byIrn.values()];
}
