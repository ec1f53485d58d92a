// A record's version is a fingerprint of what an edit can change. So a sale or a payment leaves it alone, and
// whatever else changes those fields, such as an import, moves it without having to remember to.
import { z } from 'zod';
import { refuse } from './refusals.ts';

/** For an edit's input: the version as the record last gave it. */
export const seenVersion = { version: z.int().optional() };

/** FNV-1a, kept positive. */
function fingerprint(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** Adds `version` to a record's schema. It is filled in as the reply is made, so handlers and tables know nothing of it. */
export function versioned<Shape extends z.ZodRawShape>(
  record: z.ZodObject<Shape>,
  editable: (record: z.output<z.ZodObject<Shape>>) => unknown,
): z.ZodObject<Shape & { version: z.ZodDefault<z.ZodInt> }> {
  return record.extend({ version: z.int().default(0) }).overwrite((given) => ({
    ...given,
    version: fingerprint(JSON.stringify(editable(given as never))),
  })) as never;
}

/** For `versioned`: the fields that an edit's input names, and any others given. */
export function fieldsOf(input: z.ZodObject, ...others: string[]): (record: object) => unknown {
  const names = [...Object.keys(input.shape), ...others];
  return (record) => names.map((name) => (record as Record<string, unknown>)[name]);
}

/** Refuses an edit that was made on an older version. The record must have been read under its lock. */
export function requireVersion<Schema extends z.ZodType<{ version: number }>>(
  schema: Schema,
  record: NoInfer<z.input<Schema>>,
  seen: number | undefined,
): void {
  if (seen === undefined) return;
  const current = schema.parse(record);
  if (current.version !== seen) throw refuse.changed_meanwhile({ current });
}
