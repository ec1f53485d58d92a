// Shows the top of a long screen sooner, by drawing the rest of it one frame later.
import { type ReactNode, useDeferredValue } from 'react';

/** With `inSight` 8, an order of 100 lines first paints 8 of them, and then all. */
export function RestLater({ inSight, children }: { inSight: number; children: ReactNode[] }): ReactNode {
  return useDeferredValue(true, children.length <= inSight) ? children : children.slice(0, inSight);
}
