export { NewBusinessScreen as default } from '@/src/features/businesses/new-business-screen';
