export { CreditNotesScreen as default } from '@/src/features/credit-notes/credit-notes-screen';
