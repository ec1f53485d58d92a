import { MemberScreen } from '@/src/features/team/members/member-screen';
import { withParams } from '@/src/navigation/with-params';

export default withParams(MemberScreen);
