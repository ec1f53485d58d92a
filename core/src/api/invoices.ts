// Invoices.
import { z } from 'zod';

/** A seller or buyer as they stood when a document was issued. */
export const party = z.object({
  name: z.string(),
  gstin: z.string().nullable(),
  stateCode: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
});
export type Party = z.infer<typeof party>;
