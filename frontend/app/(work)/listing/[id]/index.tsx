import { ListingScreen } from '@/src/features/store/listing-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ListingScreen);
