// What is owed on an order, as the order and its parcel both give it.
import { z } from 'zod';

export const owed = z.object({
  /** Paid on its invoice or, until it has one, held for it. */
  paid: z.number(),
  /** What the customer has still to pay, after any advance that its invoice will take. */
  amountDue: z.number(),
  /** Cash on delivery that a carrier has taken, and that has not been recorded. */
  withCarrier: z.number(),
  /** What the customer has paid beyond the goods that they keep. */
  owedBack: z.number(),
  refunded: z.number(),
});
