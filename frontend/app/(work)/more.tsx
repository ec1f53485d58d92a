export { MoreScreen as default } from '@/src/features/team/more/more-screen';
