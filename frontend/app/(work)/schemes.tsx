export { SchemesScreen as default } from '@/src/features/selling/schemes/schemes-screen';
