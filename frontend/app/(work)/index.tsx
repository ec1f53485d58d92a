export { HomeScreen as default } from '@/src/features/office/home/home-screen';
