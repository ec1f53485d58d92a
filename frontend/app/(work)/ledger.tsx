export { LedgerScreen as default } from '@/src/features/ledger/ledger-screen';
