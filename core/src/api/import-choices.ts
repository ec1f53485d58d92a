// What a person may decide about a file in its preview. Columns go by the template's headings, and rows by the
// spreadsheet's own numbers.
import { z } from 'zod';
import * as field from './fields.ts';
import { problem } from './problems.ts';

const heading = field.anyText(100);
const cell = field.anyText(500);
const numbered = z.string().regex(/^\d{1,7}$/);
const rowNumber = z.int().min(1).max(9_999_999);

export const importChoices = z.strictObject({
  sheet: heading.optional(),
  /** Zero for a list that has no headings. */
  headingRow: z.int().min(0).max(50).optional(),
  /** What the file's column at each index is. Null leaves it unread. */
  columns: z.record(numbered, heading.nullable()).optional(),
  /** One value for a column that is missing, or for its empty cells. */
  values: z.record(heading, cell).optional(),
  /** Mended cells by row. A row named here is a record, even if it looks like a note or a total. */
  cells: z.record(numbered, z.record(heading, cell)).optional(),
  /** The saved record that a row means. Null makes the row a new record. */
  same: z.record(numbered, field.id.nullable()).optional(),
  leaveOut: z.array(rowNumber).optional(),
  leaveOutErrors: z.boolean().optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;

/** The body is the file, so the choices travel in the query, where proxies allow about this much once it is encoded. */
export const MAX_CHOICES_LENGTH = 7000;

export const choicesAsJson = z
  .string()
  .max(MAX_CHOICES_LENGTH)
  .transform((json, context): unknown => {
    try {
      return JSON.parse(json);
    } catch {
      context.addIssue({ code: 'custom', ...problem({ en: 'This is not JSON.', hi: 'यह JSON नहीं है।' }) });
      return z.NEVER;
    }
  })
  .pipe(importChoices);
