import { ListingScreen } from '@/src/features/store/store/listing-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(ListingScreen);
