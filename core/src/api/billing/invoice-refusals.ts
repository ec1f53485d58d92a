// Why an invoice is not issued or cancelled.
import { formatRupees } from '../../rules/money.ts';
import { refusals } from '../refusals.ts';
import { MAX_INVOICE_LINES } from './invoices.ts';

export const refuseInvoice = refusals({
  above_mrp: ({ description, price, mrp }: { description: string; price: number; mrp: number }) => ({
    status: 409,
    en: `${description} comes to ${formatRupees(price)} each with GST, which is above its MRP of ${formatRupees(mrp)}.`,
    hi: `${description} का दाम GST सहित ${formatRupees(price)} बनता है, जो उसकी MRP ${formatRupees(mrp)} से ज़्यादा है।`,
  }),
  not_its_unit: ({ name }: { name: string }) => ({
    status: 400,
    en: `To take ${name} from stock, bill it in the unit that it is stocked in.`,
    hi: `${name} को स्टॉक से लेने के लिए उसी इकाई में बिल करें जिसमें उसका स्टॉक है।`,
  }),
  already_invoiced: ({ number }: { number: string; invoiceId: string }) => ({
    status: 409,
    en: `Order ${number} already has an invoice.`,
    hi: `ऑर्डर ${number} का इनवॉइस पहले ही बन चुका है।`,
  }),
  order_not_billable: ({ number }: { number: string }) => ({
    status: 409,
    en: `Order ${number} cannot be invoiced: it is still a draft, or was cancelled or returned.`,
    hi: `ऑर्डर ${number} का इनवॉइस नहीं बन सकता: यह अभी ड्राफ़्ट है, या रद्द या वापस हो चुका है।`,
  }),
  replacement_not_billable: ({ number }: { number: string }) => ({
    status: 409,
    en: `Order ${number} is a free replacement. It travels on a delivery challan and gets no invoice.`,
    hi: `ऑर्डर ${number} मुफ़्त बदली का है। यह डिलीवरी चालान पर जाता है और इसका इनवॉइस नहीं बनता।`,
  }),
  orders_differ: () => ({
    status: 409,
    en: 'One invoice can bill only orders with the same customer and place of supply.',
    hi: 'एक इनवॉइस में सिर्फ़ एक ही ग्राहक और एक ही सप्लाई की जगह के ऑर्डर आ सकते हैं।',
  }),
  hsn_needed: ({ description }: { description: string }) => ({
    status: 400,
    en: `${description} needs an HSN or SAC code, because this business has a GSTIN.`,
    hi: `${description} के लिए HSN या SAC कोड चाहिए, क्योंकि इस व्यापार का GSTIN है।`,
  }),
  due_before_issue: () => ({
    status: 400,
    field: 'dueOn',
    en: 'The due date cannot be before the date of the invoice.',
    hi: 'भुगतान की तारीख इनवॉइस की तारीख से पहले की नहीं हो सकती।',
  }),
  numbers_used_up: () => ({
    status: 409,
    en: "This year's numbers are used up: the next one would be longer than the 16 characters GST allows.",
    hi: 'इस साल के नंबर खत्म हो गए: अगला नंबर GST की 16 अक्षरों की सीमा से लंबा होगा।',
  }),
  too_many_lines: () => ({
    status: 400,
    en: `One invoice holds at most ${MAX_INVOICE_LINES} order lines. Choose a shorter period.`,
    hi: `एक इनवॉइस में ऑर्डर की अधिकतम ${MAX_INVOICE_LINES} पंक्तियाँ आ सकती हैं। छोटी अवधि चुनें।`,
  }),
  invoice_has_credit_note: () => ({
    status: 409,
    en: 'An invoice that has a credit note cannot be cancelled. Credit the rest of it instead.',
    hi: 'जिस इनवॉइस का क्रेडिट नोट बन चुका है वह रद्द नहीं हो सकता। बाकी का भी क्रेडिट नोट बनाएँ।',
  }),
  month_filed: () => ({
    status: 409,
    en: "This invoice's month has been filed, so it cannot be cancelled. Issue a credit note instead.",
    hi: 'इस इनवॉइस के महीने का रिटर्न भरा जा चुका है, इसलिए यह रद्द नहीं हो सकता। क्रेडिट नोट बनाएँ।',
  }),
  invoice_stands: ({ number }: { number: string }) => ({
    status: 409,
    en: `Cancel invoice ${number} before issuing it again.`,
    hi: `इनवॉइस ${number} को फिर बनाने से पहले उसे रद्द करें।`,
  }),
  already_reissued: ({ number, reissuedAs }: { number: string; reissuedAs: string }) => ({
    status: 409,
    en: `Invoice ${number} has already been reissued as ${reissuedAs}.`,
    hi: `इनवॉइस ${number} की जगह ${reissuedAs} पहले ही बन चुका है।`,
  }),
  invoice_cancelled: ({ number }: { number: string }) => ({
    status: 409,
    en: `Invoice ${number} has been cancelled.`,
    hi: `इनवॉइस ${number} रद्द हो चुका है।`,
  }),
});
