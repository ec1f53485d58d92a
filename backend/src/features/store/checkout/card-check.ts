// Asks the gateway about an order's card link at the moments when waiting for its notice would do harm.
import type { Services } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { syncCardLink } from '../../billing/card-links/sync.ts';
import { openCardLinkOf } from './shopper-orders.ts';

/** Call it outside a transaction. A gateway that is down changes nothing: polling finds the payment later. */
export async function checkCardPayment(
  services: Services,
  businessId: string,
  orderId: string,
): Promise<void> {
  const link = await asBusiness(services, businessId, (scope) => openCardLinkOf(scope, orderId));
  if (link) await syncCardLink(services, businessId, link.paymentId);
}
