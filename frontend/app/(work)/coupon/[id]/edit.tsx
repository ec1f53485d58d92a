import { CouponFormScreen } from '@/src/features/store/coupons/coupon-form-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CouponFormScreen);
