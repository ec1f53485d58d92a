// What a van does: it is loaded, sells, takes goods back and is settled. The damaged goods are claimed on their company.
import { claimApi } from '@pedhi/core/api/buying/claims';
import { supplierNoteApi } from '@pedhi/core/api/buying/supplier-notes';
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { today } from '../support/deliveries.ts';
import { COMPANY } from './firm.ts';

const reason = 'Entered by mistake';

/** Each is `[weight, step]`. A trip stays on its pile once settled, so that some sales arrive late. */
export const VAN_STEPS = {
  loadVan: [
    1,
    async ({ chance, firm, send, put }) => {
      const lines = [{ productId: chance.pick(firm.products).id, qty: chance.between(5, 15) }];
      const load = { vanId: firm.van.id, salespersonId: firm.seller.user.id, lines };
      put('trips', (await send(vanApi.loadVan, load))?.tripId);
    },
  ],
  sellFromVan: [
    2,
    async ({ chance, firm, traffic, customerId, send, peek }) => {
      const { id: productId, price: unitPrice } = chance.pick(firm.products);
      const lines = [{ productId, qty: chance.between(1, 3), unitPrice }];
      const collected = chance.oneIn(3) ? 0 : chance.between(1, 100_00);
      const sale = { tripId: peek('trips'), customerId, noteNumber: 'N-1', lines, collected };
      if (await send(vanApi.sellFromVan, sale, firm.seller)) traffic.takenAtDoors += collected;
    },
  ],
  takeBackAtOutlet: [
    1,
    async ({ chance, firm, customerId, send }) => {
      const condition = chance.pick(['saleable', 'damaged', 'expired']);
      const lines = [{ productId: chance.pick(firm.products).id, qty: 1, condition }];
      const back = await send(outletReturnApi.recordOutletReturn, { customerId, lines }, firm.seller);
      if (back && !(await send(outletReturnApi.approveOutletReturn, { id: back.id })))
        await send(outletReturnApi.rejectOutletReturn, { id: back.id, reason });
    },
  ],
  settleVan: [
    1,
    async ({ chance, send, peek }) => {
      const { id, goods: rows } = await send(vanApi.getVanTrip, { id: peek('trips') });
      const goods = rows.map((row) => ({
        ...row,
        counted: Math.max(row.expected - chance.between(0, 1), 0),
      }));
      await send(vanApi.settleVan, { id, goods, keepLoaded: chance.oneIn(2) });
    },
  ],
  claim: [
    1,
    async ({ chance, firm, send }) => {
      const supplierId = chance.pick(firm.supplierIds);
      const rates = firm.products.map(({ id, price }) => ({ productId: id, rate: price }));
      const day = today();
      const claim = await send(claimApi.createClaim, {
        supplierId,
        company: COMPANY,
        from: day,
        to: day,
        rates,
      });
      if (!claim) return;
      if (chance.oneIn(2)) return send(claimApi.cancelClaim, { id: claim.id, reason });
      const note = { supplierId, number: claim.number, date: day, amount: 10_00, claimId: claim.id };
      await send(supplierNoteApi.createSupplierCreditNote, note);
    },
  ],
};
