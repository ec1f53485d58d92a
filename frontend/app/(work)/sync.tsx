export { SyncScreen as default } from '@/src/features/field/sync/sync-screen';
