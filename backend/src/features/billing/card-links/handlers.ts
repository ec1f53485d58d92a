// The endpoints of card links.
import { cardLinkApi, refuseCardLink } from '@pedhi/core/api/billing/card-links';
import { DONE } from '@pedhi/core/api/fields';
import { implement } from '../../../http/route.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { lockPayment, requireAction } from '../payments/outcomes.ts';
import { paymentDetail } from '../payments/reads.ts';
import { cardSettingsOf, setMerchantKey } from './merchant-keys.ts';
import { takeNotice } from './reports.ts';
import { isSigned, noticeSecret } from './secrets.ts';
import { voidCardLink } from '../payments/void-links.ts';

export const cardLinkHandlers = implement(cardLinkApi, {
  getCardSettings: cardSettingsOf,

  saveMerchantKey: (scope, { merchantKey }) => setMerchantKey(scope, merchantKey),

  removeMerchantKey: (scope) => setMerchantKey(scope, null),

  async cancelCardLink(scope, { id }) {
    const visible = await paymentDetail(scope, id);
    requireAction(await lockPayment(scope, visible.id), 'cancelLink');
    return voidCardLink(scope, id);
  },

  async takeCardNotice({ services }, { businessId, paymentId, signature, ...report }) {
    if (!isSigned(noticeSecret(services, businessId, paymentId), report, signature))
      throw refuseCardLink.bad_signature();
    await asBusiness(services, businessId, (scope) => takeNotice(scope, paymentId, report));
    return DONE;
  },
});
