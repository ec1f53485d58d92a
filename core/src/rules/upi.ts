// The link that opens a UPI app with a payment filled in. A UPI QR code holds the same text.
import { plainRupees } from './money.ts';

const MAX_TEXT = 50;

export interface UpiRequest {
  upiId: string;
  name: string;
  amount: number;
  note: string;
}

export function isUpiId(text: string): boolean {
  return /^[a-z0-9][a-z0-9._-]*@[a-z][a-z0-9.]*$/.test(text);
}

const shortText = (text: string): string => encodeURIComponent([...text].slice(0, MAX_TEXT).join(''));

export function upiLink({ upiId, name, amount, note }: UpiRequest): string {
  return `upi://pay?pa=${upiId}&pn=${shortText(name)}&am=${plainRupees(amount)}&cu=INR&tn=${shortText(note)}`;
}
