export { BusinessPickerScreen as default } from '@/src/features/team/businesses/business-picker-screen';
