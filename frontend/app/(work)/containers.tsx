export { ContainersScreen as default } from '@/src/features/field/containers/containers-screen';
