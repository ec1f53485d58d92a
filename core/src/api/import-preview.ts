// How a file was read and what each of its rows would do. Columns go by the template's headings.
import { z } from 'zod';

export const ROW_STATUSES = ['error', 'new', 'changed', 'same', 'left_out'] as const;

const savedRecord = z.object({ id: z.string(), label: z.string() });

const previewRow = z.object({
  row: z.number(),
  status: z.enum(ROW_STATUSES),
  /** One for each of `shown`: as it would be saved or, where nothing would be, as typed. */
  values: z.array(z.string()),
  changes: z.array(z.object({ heading: z.string(), from: z.string(), to: z.string() })).optional(),
  problems: z.array(z.object({ heading: z.string().optional(), message: z.string() })).optional(),
  /** The columns that it needs and has nothing in. */
  lacks: z.array(z.string()).optional(),
  notes: z.array(z.string()).optional(),
  /** The id of the record that it updates. */
  matchId: z.string().optional(),
  /** Other records that it may mean. */
  like: z.array(savedRecord).optional(),
});
export type PreviewRow = z.infer<typeof previewRow>;

const fileColumn = z.object({
  index: z.number(),
  heading: z.string(),
  example: z.string(),
  readAs: z.string().nullable(),
  /** What it could also have been read as, had another column not fitted better. */
  passedOverFor: z.string().optional(),
});
export type FileColumn = z.infer<typeof fileColumn>;

const previewField = z.object({
  heading: z.string(),
  /** The heading in the reader's language. */
  label: z.string(),
  options: z.array(z.object({ value: z.string(), label: z.string() })).optional(),
  /** Several of the file's columns may be read as it. */
  repeats: z.boolean(),
  /** One value can be given for the whole file. */
  takesValue: z.boolean(),
  /** How many rows need it and have nothing in it. */
  lacking: z.number(),
});
export type PreviewField = z.infer<typeof previewField>;

export const fileLayout = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  /** Zero for a list with no headings. */
  headingRow: z.number(),
  /** The rows that could be chosen for the headings. */
  topRows: z.array(z.object({ row: z.number(), text: z.string() })),
  /** What is wrong with the file as a whole. */
  problems: z.array(z.string()),
  columns: z.array(fileColumn),
  fields: z.array(previewField),
});
export type FileLayout = z.infer<typeof fileLayout>;

export const importPreview = fileLayout.extend({
  /** Sent back as `previewed`. */
  fingerprint: z.string(),
  shown: z.array(z.string()),
  rows: z.array(previewRow),
});
export type ImportPreview = z.infer<typeof importPreview>;
