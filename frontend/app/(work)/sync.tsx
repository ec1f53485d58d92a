export { SyncScreen as default } from '@/src/features/sync/sync-screen';
