// GSTR-2B as the portal writes it, for the test business.
export const SUPPLIER_GSTIN = '29AABCR1718E1ZL';

/** A bill at 18% inside the state, in rupees. */
export const reportedBill = (inum, dt, txval, more) => ({
  ...{ inum, dt, val: txval * 1.18, typ: 'R', pos: '29', rev: 'N', itcavl: 'Y', rsn: '' },
  ...{ txval, igst: 0, cgst: txval * 0.09, sgst: txval * 0.09, cess: 0, ...more },
});

export function gstr2bFile(rtnprd, sections, more) {
  const supplier = { ctin: SUPPLIER_GSTIN, trdnm: 'RAVI AGENCIES', supprd: rtnprd };
  const docdata = Object.fromEntries(
    Object.entries(sections).map(([name, papers]) => [
      name,
      [{ ...supplier, [name.startsWith('b2b') ? 'inv' : 'nt']: papers }],
    ]),
  );
  const data = { gstin: '29ABCDE1234F1Z5', rtnprd, gendt: '14-09-2026', docdata, ...more };
  return Buffer.from(JSON.stringify({ chksum: 'c0ffee', data }));
}
