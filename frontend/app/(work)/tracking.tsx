export { TrackingScreen as default } from '@/src/features/field/tracking/tracking-screen';
