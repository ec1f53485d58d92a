export { ReportsScreen as default } from '@/src/features/office/report-tables/reports-screen';
