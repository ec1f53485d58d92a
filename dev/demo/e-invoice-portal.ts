// What the e-invoice portal would answer to a bulk file. The signature is filler, since Pedhi does not check it.
import { createHash } from 'node:crypto';

interface Sent {
  DocDtls: { Typ: string; No: string; Dt: string };
  SellerDtls: { Gstin: string };
  BuyerDtls: { Gstin: string };
  ValDtls: { TotInvVal: number };
  ItemList: { HsnCd: string }[];
}

export const jsonFile = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));
const encoded = (value: unknown): string => jsonFile(value).toString('base64url');

export function portalResults(bulkFile: string, givenAt = '2026-08-12 11:00:00'): object[] {
  return (JSON.parse(bulkFile) as Sent[]).map(
    ({ DocDtls, SellerDtls, BuyerDtls, ValDtls, ItemList }, index) => {
      const [, month = 0, year = 0] = DocDtls.Dt.split('/').map(Number);
      const first = month < 4 ? year - 1 : year;
      const Irn = createHash('sha256')
        .update(`${SellerDtls.Gstin}${first}-${(first + 1) % 100}${DocDtls.Typ}${DocDtls.No}`)
        .digest('hex');
      const data = JSON.stringify({
        ...{ SellerGstin: SellerDtls.Gstin, BuyerGstin: BuyerDtls.Gstin },
        ...{ DocNo: DocDtls.No, DocTyp: DocDtls.Typ, DocDt: DocDtls.Dt, TotInvVal: ValDtls.TotInvVal },
        ...{ ItemCnt: ItemList.length, MainHsnCode: ItemList[0]?.HsnCd, Irn, IrnDt: givenAt },
      });
      const header = encoded({ alg: 'RS256', kid: 'A'.repeat(40), typ: 'JWT', x5t: 'B'.repeat(27) });
      const SignedQRCode = [header, encoded({ data, iss: 'NIC' }), 'c2ln'.repeat(85) + 'cw'].join('.');
      return { AckNo: 112610000000001 + index, AckDt: givenAt, Irn, DocNo: DocDtls.No, SignedQRCode };
    },
  );
}
