export { CloseBusinessScreen as default } from '@/src/features/team/businesses/close-business-screen';
