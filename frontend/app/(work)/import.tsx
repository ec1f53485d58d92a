export { ImportScreen as default } from '@/src/features/imports/import-screen';
