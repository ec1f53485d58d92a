export { InviteScreen as default } from '@/src/features/members/invite-screen';
