export { TeamScreen as default } from '@/src/features/team/members/team-screen';
