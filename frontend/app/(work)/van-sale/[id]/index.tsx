import { DeliveryNoteScreen } from '@/src/features/field/van-sales/delivery-note-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(DeliveryNoteScreen);
