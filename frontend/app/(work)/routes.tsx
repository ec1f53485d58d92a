export { RoutesScreen as default } from '@/src/features/field/routes/routes-screen';
