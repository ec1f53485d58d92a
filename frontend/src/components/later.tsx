// What starts out of sight on a long screen. It is drawn just after the rest has shown.
import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

export function Later({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}

export function RestLater({ inSight, children }: { inSight: number; children: ReactNode[] }): ReactNode {
  return useDeferredValue(true, children.length <= inSight) ? children : children.slice(0, inSight);
}
