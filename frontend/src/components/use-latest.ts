// A handler that is the same function at every draw, so that what holds it need not be drawn again.
import { useCallback, useLayoutEffect, useRef } from 'react';

export function useLatest<Given extends unknown[]>(
  handler: ((...given: Given) => void) | undefined,
): (...given: Given) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...given) => latest.current?.(...given), []);
}
