export { GroupsScreen as default } from '@/src/features/selling/schemes/groups-screen';
