export { ReportsScreen as default } from '@/src/features/reports/reports-screen';
