export { ShipmentsScreen as default } from '@/src/features/store/shipments/shipments-screen';
