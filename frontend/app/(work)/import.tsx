export { ImportScreen as default } from '@/src/features/office/imports/import-screen';
