// What the e-invoice portal would answer to a bulk file. The signature is filler, since Pedhi does not check it.
import { createHash } from 'node:crypto';

const encoded = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

export function portalResults(bulkFile, givenAt = '2026-08-12 11:00:00') {
  return JSON.parse(bulkFile).map(({ DocDtls, SellerDtls, BuyerDtls, ValDtls, ItemList }, index) => {
    const [, month, year] = DocDtls.Dt.split('/').map(Number);
    const first = month < 4 ? year - 1 : year;
    const Irn = createHash('sha256')
      .update(`${SellerDtls.Gstin}${first}-${(first + 1) % 100}${DocDtls.Typ}${DocDtls.No}`)
      .digest('hex');
    const data = JSON.stringify({
      ...{ SellerGstin: SellerDtls.Gstin, BuyerGstin: BuyerDtls.Gstin },
      ...{ DocNo: DocDtls.No, DocTyp: DocDtls.Typ, DocDt: DocDtls.Dt, TotInvVal: ValDtls.TotInvVal },
      ...{ ItemCnt: ItemList.length, MainHsnCode: ItemList[0].HsnCd, Irn, IrnDt: givenAt },
    });
    const header = encoded({ alg: 'RS256', kid: 'A'.repeat(40), typ: 'JWT', x5t: 'B'.repeat(27) });
    const SignedQRCode = [header, encoded({ data, iss: 'NIC' }), 'c2ln'.repeat(85) + 'cw'].join('.');
    return { AckNo: 112610000000001 + index, AckDt: givenAt, Irn, DocNo: DocDtls.No, SignedQRCode };
  });
}

export const jsonFile = (value) => Buffer.from(JSON.stringify(value));
