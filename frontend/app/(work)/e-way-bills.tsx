export { EWayBillsScreen as default } from '@/src/features/office/portal-files/e-way-bills-screen';
