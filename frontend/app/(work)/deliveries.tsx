export { DeliveriesScreen as default } from '@/src/features/field/deliveries/deliveries-screen';
