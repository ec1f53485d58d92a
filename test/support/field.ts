// A business with a salesperson whose route today has two outlets.
import { routeApi } from '@pedhi/core/api/field/routes';
import { dayOf } from '@pedhi/core/rules/calendar';

export const JAYANAGAR = { lat: 12.925, lng: 77.5938 };

export async function openBeat(server, { date = dayOf(new Date()) } = {}) {
  const business = await server.openBusiness();
  const [seller, product, outlet, otherOutlet] = await Promise.all([
    business.join('salesperson'),
    business.addProduct(),
    business.addCustomer(JAYANAGAR),
    business.addCustomer({ name: 'Ganesh Bakery', phone: '9876500000', address: '9th Main, Jayanagar' }),
  ]);
  const planRoute = (plan) =>
    business.owner.call(routeApi.createRoute, {
      name: 'Jayanagar beat',
      customerIds: [outlet.id, otherOutlet.id],
      assignedTo: seller.user.id,
      date,
      ...plan,
    });
  return { ...business, seller, product, outlet, otherOutlet, planRoute, route: await planRoute() };
}
