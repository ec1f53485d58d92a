export { ReportsScreen as default } from '@/src/features/office/reports/reports-screen';
