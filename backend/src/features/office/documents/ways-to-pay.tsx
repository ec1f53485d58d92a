// The foot of a bill: a UPI QR code for what is due, the bank account, and the seller's signature.
import type { Party } from '@pedhi/core/api/billing/invoices';
import { formatRupees } from '@pedhi/core/rules/money';
import { upiLink } from '@pedhi/core/rules/upi';
import type { StoredSettings } from '../../billing/invoices/settings.ts';
import { beside, fixed, label, type Part, sized, stack, words } from './parts.tsx';
import { signature } from './party-parts.ts';
import { QrCode } from './qr-code.tsx';

const QR_SIZE = 116;

export function waysToPay(
  seller: Party,
  { upiId, bankName, accountName, accountNumber, ifsc }: StoredSettings,
  { due, note }: { due: number; note: string },
): Part {
  const link = upiId && due > 0 && upiLink({ upiId, name: seller.name, amount: due, note });
  const upi = stack(
    label('Pay by UPI'),
    words(`Scan to pay ${formatRupees(due)}`, 'strong'),
    words(upiId),
    fixed(8),
  );
  const bank = stack(
    label('Bank details'),
    words(accountName),
    words(bankName),
    words(`Account ${accountNumber}${ifsc ? ` · IFSC ${ifsc}` : ''}`, 'strong'),
  );
  return beside(
    link && sized(QR_SIZE, <QrCode text={link} label={`UPI QR code for ${formatRupees(due)}`} />),
    stack(link && upi, accountNumber && bank),
    signature(seller),
  );
}
