export { RemindersScreen as default } from '@/src/features/billing/reminders/reminders-screen';
