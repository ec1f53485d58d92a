export { ChequesScreen as default } from '@/src/features/billing/cheques/cheques-screen';
