export { ShipmentsScreen as default } from '@/src/features/shipments/shipments-screen';
