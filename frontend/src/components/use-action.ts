// Runs what a tap asks for: once at a time, and never failing silently.
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useFailureText } from '@/src/api/use-api';
import { useToast } from './toast';

/** `run` is the same function at every draw. */
export function useAction(action: () => unknown): { run: () => void; busy: boolean } {
  const toast = useToast();
  const failureText = useFailureText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function start(): void {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    void result
      .catch((failure: unknown) => toast(failureText(failure), 'danger'))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }
  const latest = useRef(start);
  useLayoutEffect(() => {
    latest.current = start;
  });

  return { run: useCallback(() => latest.current(), []), busy };
}
