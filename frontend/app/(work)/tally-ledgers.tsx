export { TallyLedgersScreen as default } from '@/src/features/office/tally/tally-ledgers-screen';
