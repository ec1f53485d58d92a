export { CrashScreen as ErrorBoundary } from '@/src/features/crash/crash-screen';
export { RootLayout as default } from '@/src/navigation/root-layout';
