// What a document shows of its e-invoice and e-way bill.
import type { PortalStanding } from '@pedhi/core/api/office/portal-files';
import { dayOf, formatDay, formatTime } from '@pedhi/core/rules/calendar';
import { beside, boxed, fact, label, type Part, stack, words } from './parts.tsx';
import { QrCode } from './qr-code.tsx';

const AWAITING = 'Awaiting IRN. Not valid for input tax credit until it bears its IRN and QR code.';

export function portalParts({ needsIrn, eInvoice, eWayBill }: PortalStanding): Part {
  const carriage =
    eWayBill?.number &&
    stack(fact('E-way bill', eWayBill.number, 'strong'), fact('Vehicle', eWayBill.vehicle));
  if (!eInvoice)
    return needsIrn || carriage
      ? beside(needsIrn && boxed(words(AWAITING, 'strong')), carriage && boxed(carriage))
      : null;
  const { irn, ackNumber, ackAt, signedQr } = eInvoice;
  const details = stack(
    label('E-invoice'),
    <p style={{ overflowWrap: 'anywhere' }}>IRN {irn}</p>,
    fact('Ack no.', ackNumber),
    fact('Ack date', `${formatDay(dayOf(ackAt), 'long')}, ${formatTime(ackAt)}`),
    carriage,
  );
  const code = (
    <div class="signed">
      <QrCode text={signedQr} label="E-invoice QR code" />
    </div>
  );
  return beside(boxed(details), code);
}
