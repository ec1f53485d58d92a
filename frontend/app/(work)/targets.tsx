export { TargetsScreen as default } from '@/src/features/office/targets/targets-screen';
