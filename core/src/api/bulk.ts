// An action on many records does what it can, and names each record that it could not.
import { z } from 'zod';
import { id } from './fields.ts';
import { MAX_PAGE_SIZE } from './paging.ts';

export const MAX_AT_ONCE = MAX_PAGE_SIZE;

/** An id given twice counts once. */
export const manyIds = z
  .array(id)
  .min(1)
  .max(MAX_AT_ONCE)
  .overwrite((ids) => [...new Set(ids)]);

export const bulkResult = z.object({
  done: z.array(z.string()),
  refused: z.array(z.object({ id: z.string(), name: z.string(), message: z.string() })),
});
export type BulkResult = z.infer<typeof bulkResult>;
