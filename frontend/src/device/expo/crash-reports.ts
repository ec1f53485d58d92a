// Crashes go to Firebase Crashlytics. A build without Firebase drops them silently.
import Constants from 'expo-constants';
import type { CrashReports } from '../crash-reports';

async function openCrashlytics(): Promise<((error: Error) => void) | null> {
  // Asked first, because Metro can treat a module that throws while it loads as a crash, caught or not.
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return null;
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // The first getCrashlytics() installs the handler for uncaught errors.
  return recordError.bind(null, getCrashlytics());
}

export function startCrashReports(): CrashReports {
  const recorder = openCrashlytics().catch(() => null);
  return { report: (error) => void recorder.then((record) => record?.(error)).catch(() => {}) };
}
