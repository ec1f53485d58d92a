export { AuditScreen as default } from '@/src/features/audit/audit-screen';
