export { MyDayScreen as default } from '@/src/features/my-day/my-day-screen';
