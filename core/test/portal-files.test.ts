import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { fullAddress } from '../src/rules/address.ts';
import { eInvoiceProblems, irnSource } from '../src/rules/e-invoice.ts';

test('the IRN is the one that the portal gave a known invoice', () => {
  const source = irnSource('01AMBPG7773M002', '2023-03-31', 'INV', 'sinv-cfy-00067');
  expect(createHash('sha256').update(source).digest('hex')).toBe(
    '706daeccda0ef6f818da78f3a2a05a1288731057373002289b46c3229289a2e7',
  );
});

test('an e-invoice takes 1,000 lines and no more', () => {
  const party = { name: 'Asha', address: '1 Main Road', town: 'Mysuru', pincode: '570001' };
  const problems = (length) =>
    eInvoiceProblems(
      {
        seller: { ...party, gstin: '29ABCDE1234F1Z5' },
        buyer: { ...party, gstin: '29AABCR1718E1ZL' },
        issuedOn: '2026-08-12',
        lines: Array(length).fill({ hsn: '340111', cgst: 9, sgst: 9 }),
      },
      '2026-08-12',
    ).filter(({ holdsBack }) => holdsBack);
  expect([problems(1000).length, problems(1001).length]).toEqual([0, 1]);
});

test.each([
  ['12 Mysuru Road', '12 Mysuru Road, Mysuru 570001'],
  ['12 Main Road, mysuru', '12 Main Road, mysuru 570001'],
  ['12 Main Road, Mysuru 570001', '12 Main Road, Mysuru 570001'],
  ['', 'Mysuru 570001'],
])('"%s" shows its town and PIN code once', (address, shown) => {
  expect(fullAddress({ address, town: 'Mysuru', pincode: '570001' })).toBe(shown);
});
