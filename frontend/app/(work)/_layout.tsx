export { WorkLayout as default } from '@/src/navigation/work-layout';

export const unstable_settings = { anchor: 'index' };
