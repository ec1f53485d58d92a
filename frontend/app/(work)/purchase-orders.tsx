export { PurchaseOrdersScreen as default } from '@/src/features/buying/purchase-orders/purchase-orders-screen';
