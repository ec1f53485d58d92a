// Orders.
import { z } from 'zod';

export const shipTo = z.object({
  name: z.string(),
  phone: z.string(),
  address: z.string(),
  stateCode: z.string(),
});
export type ShipTo = z.infer<typeof shipTo>;
