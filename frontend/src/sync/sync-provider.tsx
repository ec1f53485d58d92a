// Runs the pending queue for one user in one business.
import type { PropsWithChildren, ReactNode } from 'react';

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
