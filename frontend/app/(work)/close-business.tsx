export { CloseBusinessScreen as default } from '@/src/features/businesses/close-business-screen';
