export { TrackingScreen as default } from '@/src/features/tracking/tracking-screen';
