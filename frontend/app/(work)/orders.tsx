export { OrdersScreen as default } from '@/src/features/selling/orders/orders-screen';
