// The sample business's cheques and overdue customer, and a valid request for each endpoint of collecting.
const cheque = { method: 'bank', cheque: true, reference: '004512', chequeBank: 'Canara Bank' };

export async function addCollecting(api, { owner, addCustomer }, today) {
  const debtor = await addCustomer({ name: 'Late Payer', email: 'late@example.test', openingDues: 9000_00 });
  const take = (reference) =>
    owner.call(api.createPayment, {
      ...cheque,
      reference,
      customerId: debtor.id,
      amount: 100_00,
      chequeDate: today,
    });
  const [chequeInHand, deposited, bouncedCheque] = [
    await take('004501'),
    await take('004502'),
    await take('004503'),
  ];
  await owner.call(api.bounceCheque, { id: bouncedCheque.id, reason: 'No funds', charge: 50_00 });
  const bills = [{ number: 'OLD-1', date: '2025-04-01', amount: 4000_00 }];
  const opening = await owner.call(api.setOpeningBills, { id: debtor.id, bills, undated: 5000_00 });
  await owner.call(api.shareReminder, { id: debtor.id });
  await owner.call(api.setDaySummary, { on: true });
  return {
    debtor,
    chequeInHand,
    bouncedCheque,
    openingBill: opening.bills[0],
    depositSlip: await owner.call(api.createDepositSlip, { ids: [deposited.id] }),
  };
}

/** Parts that come to ₹60. */
export const sampleParts = (chequeDate) => [{ ...cheque, chequeDate, amount: 60_00 }];

export function ofCollecting({ debtor, chequeInHand, bouncedCheque, depositSlip, openingBill, ...made }) {
  const page = { q: '', limit: 100, cursor: '' };
  const { id, chequeDate } = chequeInHand;
  const theDebtor = { id: debtor.id };
  const parts = [{ routeId: made.route.id }, { salespersonId: made.people.salesperson.user.id }];
  return {
    listLedger: [{ ...page, view: 'advance' }, ...parts.map((part) => ({ ...page, ...part }))],
    getLedgerByRoute: {},
    printCollectionSheet: parts,
    getUnpaidBills: { id: made.customer.id },
    getOpeningBills: theDebtor,
    setOpeningBills: {
      ...theDebtor,
      bills: [
        { number: 'OLD-1', date: openingBill.date, dueOn: chequeDate, amount: 3000_00, id: openingBill.id },
      ],
      undated: 100_00,
    },
    listCheques: [page, { ...page, view: 'cleared' }],
    correctCheque: { id, reference: '004513', chequeBank: 'Union Bank', chequeDate },
    clearCheques: { ids: [id] },
    bounceCheque: { id, reason: 'No funds', charge: 250_00 },
    waiveBounceCharge: { id: bouncedCheque.id },
    listDepositSlips: page,
    createDepositSlip: { ids: [id], bankAccountId: made.bankAccount.id },
    cancelDepositSlip: { id: depositSlip.id },
    printDepositSlip: { id: depositSlip.id },
    listOverdue: { ...page, reminded: true },
    getReminderSettings: {},
    sendReminders: { customerIds: [debtor.id], channel: 'mail' },
    listReminders: { ...page, ...theDebtor },
    shareReminder: theDebtor,
    getCustomerLink: theDebtor,
    makeCustomerLink: theDebtor,
    sendCustomerLink: { id: made.customer.id },
    withdrawCustomerLink: theDebtor,
    getDaySummary: {},
    setDaySummary: { on: false },
  };
}
