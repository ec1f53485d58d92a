export { AuditScreen as default } from '@/src/features/team/audit/audit-screen';
