export { NewBusinessScreen as default } from '@/src/features/team/businesses/new-business-screen';
