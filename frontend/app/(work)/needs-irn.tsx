export { NeedsIrnScreen as default } from '@/src/features/office/portal-files/needs-irn-screen';
