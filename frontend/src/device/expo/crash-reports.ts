// Crashes go to Firebase Crashlytics. A build without Firebase drops them silently.
import type { CrashReports } from '../crash-reports';

export function startCrashReports(): CrashReports {
  // Loaded late, because the import itself throws where the native module is not linked.
  // The first getCrashlytics() installs the handler for uncaught errors.
  const recorder = import('@react-native-firebase/crashlytics')
    .then(({ getCrashlytics, recordError }) => recordError.bind(null, getCrashlytics()))
    .catch(() => null);
  return { report: (error) => void recorder.then((record) => record?.(error)).catch(() => {}) };
}
