export { LostScreen as default } from '@/src/navigation/lost-screen';
