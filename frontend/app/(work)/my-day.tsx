export { MyDayScreen as default } from '@/src/features/field/my-day/my-day-screen';
