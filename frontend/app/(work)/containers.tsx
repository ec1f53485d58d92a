export { ContainersScreen as default } from '@/src/features/containers/containers-screen';
