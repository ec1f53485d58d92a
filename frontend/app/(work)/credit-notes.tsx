export { CreditNotesScreen as default } from '@/src/features/billing/credit-notes/credit-notes-screen';
