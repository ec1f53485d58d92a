export { BusinessPickerScreen as default } from '@/src/features/businesses/business-picker-screen';
