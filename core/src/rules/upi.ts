// The link that opens a UPI app with a payment filled in. A UPI QR code holds the same text.
import { plainRupees } from './money.ts';

// UPI apps show the name that the bank has, and a long one here only makes the code harder to scan.
const MAX_NAME = 25;
const MAX_NOTE = 50;

export interface UpiRequest {
  upiId: string;
  name: string;
  amount: number;
  note: string;
}

export function isUpiId(text: string): boolean {
  return /^[a-z0-9][a-z0-9._-]*@[a-z][a-z0-9.]*$/.test(text);
}

const shortText = (text: string, most: number): string =>
  encodeURIComponent([...text].slice(0, most).join(''));

export function upiLink({ upiId, name, amount, note }: UpiRequest): string {
  return `upi://pay?pa=${upiId}&pn=${shortText(name, MAX_NAME)}&am=${plainRupees(amount)}&cu=INR&tn=${shortText(note, MAX_NOTE)}`;
}
