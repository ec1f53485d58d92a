export { TeamScreen as default } from '@/src/features/members/team-screen';
