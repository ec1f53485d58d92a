// Where crashes go.
export interface CrashReports {
  /** Never throws. */
  report(error: Error): void;
}
