// How a seller or a buyer is set out on a document.
import type { Party } from '@pedhi/core/api/billing/invoices';
import { fullAddress } from '@pedhi/core/rules/address';
import { formatPhone } from '@pedhi/core/rules/phone';
import { stateName } from '@pedhi/core/rules/states';
import { boxed, fixed, label, type Part, present, sized, stack, styled, words } from './parts.tsx';

type Addressee = Omit<Party, 'gstin'> & Partial<Party>;

export function stateWithCode(code: string): string {
  return `${stateName(code)} (${code})`;
}

export function oneLineAddress(address: string): string {
  return address.replace(/[,\s]*\n\s*/g, ', ');
}

export function partyDetails({ stateCode, phone, gstin, fssai, ...place }: Addressee): Part {
  return stack(
    words(oneLineAddress(fullAddress(place))),
    words(present([stateWithCode(stateCode), phone && `Phone ${formatPhone(phone)}`]).join(' · ')),
    words(gstin && `GSTIN ${gstin}`, 'strong'),
    words(fssai && `FSSAI ${fssai}`),
  );
}

export function partyBox(role: string, party: Addressee): Part {
  return boxed(stack(label(role), words(party.name, 'large'), partyDetails(party)));
}

export function signature(seller: Party): Part {
  const lines = stack(
    words(`For ${seller.name}`, 'strong'),
    styled('signature', fixed(52)),
    words('Authorised signatory', 'faint'),
  );
  return sized(190, styled('right', lines));
}
