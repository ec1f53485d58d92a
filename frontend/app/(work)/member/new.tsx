export { InviteScreen as default } from '@/src/features/team/members/invite-screen';
