// The store's coupon codes, and how much each has been used.
import { type Coupon, couponApi } from '@pedhi/core/api/store/coupons';
import { type CouponState, couponState } from '@pedhi/core/rules/coupons';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

const TONES: Record<CouponState, Tone> = {
  live: 'accent',
  coming: 'info',
  ended: 'neutral',
  used_up: 'warning',
};

function CouponRow({ coupon }: { coupon: Coupon }): ReactElement {
  const { t } = useTranslation('coupons');
  const format = useFormat();
  const { id, code, percent, amount, minimum, used, maxUses } = coupon;
  const state = couponState(coupon, today());
  const off = amount ? formatRupees(amount) : `${percent}%`;
  return (
    <ListRow
      icon="ticket"
      tone={TONES[state]}
      title={code}
      subtitle={minimum > 0 ? t('offFrom', { off, minimum: formatRupees(minimum) }) : t('off', { off })}
      amount={maxUses ? `${used} / ${maxUses}` : String(used)}
      amountCaption={t('used')}
      badges={
        <>
          <Badge label={t(`state.${state}`)} tone={TONES[state]} />
          <Text type="caption" ink="secondary">
            {`${format.day(coupon.from)} – ${format.day(coupon.to)}`}
          </Text>
        </>
      }
      onPress={() => router.push(`/coupon/${id}/edit`)}
    />
  );
}

export function CouponsScreen(): ReactElement {
  const { t } = useTranslation(['coupons', 'common']);
  const search = useSearch();
  return (
    <ListScreen
      title={t('title')}
      action={
        <Button
          compact
          icon="add"
          label={t('common:new')}
          spokenLabel={t('new')}
          onPress={() => router.push('/coupon/new')}
        />
      }
      search={search}
      list={useList(couponApi.listCoupons, { q: search.q })}
      empty={{ icon: 'ticket', title: t('none'), hint: t('noneHint') }}
      renderRow={(coupon) => <CouponRow coupon={coupon} />}
    />
  );
}
