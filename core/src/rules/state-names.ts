// What the states of records are called, on screen and in a workbook. The keys are those of the app's strings.
import type { Wording } from './language.ts';

export const ORDER_WORDS = {
  'notice.short_stock': { en: 'Not enough stock', hi: 'स्टॉक कम है' },
  'notice.price_changed': { en: 'Price changed', hi: 'दाम बदल गया' },
  'notice.scheme_changed': { en: 'Scheme changed', hi: 'स्कीम बदल गई' },
  'notice.credit_limit': { en: 'Over the credit limit', hi: 'उधार की सीमा से ऊपर' },
  'status.open': { en: 'Open', hi: 'चालू' },
  'status.draft': { en: 'Draft', hi: 'ड्राफ़्ट' },
  'status.confirmed': { en: 'Confirmed', hi: 'पक्का' },
  'status.scheduled': { en: 'Scheduled', hi: 'डिलीवरी तय' },
  'status.out_for_delivery': { en: 'Out for delivery', hi: 'रास्ते में' },
  'status.delivered': { en: 'Delivered', hi: 'डिलीवर हुआ' },
  'status.cancelled': { en: 'Cancelled', hi: 'रद्द' },
  'status.returned': { en: 'Returned', hi: 'वापस आया' },
  source: { en: 'Source', hi: 'कहाँ से' },
  'source.field': { en: 'Field', hi: 'फ़ील्ड' },
  'source.store': { en: 'Store', hi: 'स्टोर' },
  'source.manual': { en: 'Manual', hi: 'ऑफ़िस' },
  'source.link': { en: "Customer's link", hi: 'ग्राहक का लिंक' },
  'billing.issued': { en: 'Invoiced', hi: 'इनवॉइस बना' },
  'billing.partly_paid': { en: 'Partly paid', hi: 'कुछ भुगतान हुआ' },
  'billing.paid': { en: 'Paid', hi: 'भुगतान हुआ' },
} satisfies Record<string, Wording>;

export const INVOICE_WORDS = {
  creditedInFull: { en: 'Credited in full', hi: 'पूरा क्रेडिट हुआ' },
  'status.issued': { en: 'Issued', hi: 'जारी' },
  'status.partly_paid': { en: 'Partly paid', hi: 'कुछ भुगतान हुआ' },
  'status.paid': { en: 'Paid', hi: 'भुगतान हुआ' },
  'status.cancelled': { en: 'Cancelled', hi: 'रद्द' },
  'status.unpaid': { en: 'Unpaid', hi: 'बकाया' },
  'status.overdue': { en: 'Overdue', hi: 'तारीख निकली' },
  'status.cancel_or_credit': { en: 'Cancel or credit', hi: 'रद्द या क्रेडिट करें' },
} satisfies Record<string, Wording>;

export const PAYMENT_WORDS = {
  collectedBy: { en: 'Collected by', hi: 'लेने वाले' },
  unknownPayer: { en: 'Customer not known', hi: 'अनजान ग्राहक' },
  'status.pending': { en: 'Pending', hi: 'पेंडिंग' },
  'status.captured': { en: 'Captured', hi: 'मिल गया' },
  'status.failed': { en: 'Failed', hi: 'नहीं मिला' },
  'status.refund_due': { en: 'To refund', hi: 'लौटाना है' },
  'failure.reversed': { en: 'Reversed', hi: 'पलटा गया' },
  'failure.not_received': { en: 'Not received', hi: 'नहीं मिला' },
  'failure.cancelled': { en: 'Cancelled', hi: 'रद्द' },
  'failure.expired': { en: 'Expired', hi: 'समय खत्म' },
  'failure.declined': { en: 'Declined', hi: 'कार्ड नहीं चला' },
  'failure.gateway_refused': { en: 'Not sent', hi: 'नहीं भेजा गया' },
} satisfies Record<string, Wording>;

export const DELIVERY_WORDS = {
  'stage.scheduled': { en: 'Scheduled', hi: 'तय' },
  'stage.on_the_way': { en: 'On the way', hi: 'रास्ते में' },
  'stage.delivered': { en: 'Delivered', hi: 'डिलीवर हुआ' },
  'stage.approved': { en: 'Approved', hi: 'मंज़ूर' },
  'stage.failed': { en: 'Failed', hi: 'नहीं हो सकी' },
  'stage.withdrawn': { en: 'Order cancelled', hi: 'ऑर्डर रद्द' },
} satisfies Record<string, Wording>;

export const SHIPMENT_WORDS = {
  'stage.to_pack': { en: 'To pack', hi: 'पैक करना है' },
  'stage.packed': { en: 'Packed', hi: 'पैक हुआ' },
  'stage.shipped': { en: 'Shipped', hi: 'भेजा गया' },
  'stage.delivered': { en: 'Delivered', hi: 'डिलीवर हुआ' },
} satisfies Record<string, Wording>;

export const METHOD_WORDS = {
  'method.cash': { en: 'Cash', hi: 'नकद' },
  'method.upi': { en: 'UPI', hi: 'UPI' },
  'method.card_link': { en: 'Card link', hi: 'कार्ड लिंक' },
  'method.cheque': { en: 'Cheque', hi: 'चेक' },
  'method.split': { en: 'Split', hi: 'बाँटकर' },
  'method.bank': { en: 'Bank', hi: 'बैंक' },
} satisfies Record<string, Wording>;

/** What reports call the sales that no salesperson made. */
export const CHANNEL_NAMES = {
  'channel.field': { en: 'Field', hi: 'फ़ील्ड' },
  'channel.store': { en: 'Online store', hi: 'ऑनलाइन स्टोर' },
  'channel.link': { en: "Customers' links", hi: 'ग्राहकों के लिंक' },
  'channel.office': { en: 'Office', hi: 'ऑफ़िस' },
};
