export { CrashScreen as ErrorBoundary } from '@/src/features/team/crash/crash-screen';
export { RootLayout as default } from '@/src/navigation/root-layout';
