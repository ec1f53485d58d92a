// Runs what a tap asks for: once at a time, and never failing silently.
import { useRef, useState } from 'react';
import { useFailureText } from '@/src/api/use-api';
import { useToast } from './toast';
import { useLatest } from './use-latest';

export function useAction(action: () => unknown): { run: () => void; busy: boolean } {
  const toast = useToast();
  const failureText = useFailureText();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  function run(): void {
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

  return { run: useLatest(run), busy };
}
