import { CustomerRemindersScreen } from '@/src/features/billing/reminders/customer-reminders-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(CustomerRemindersScreen);
