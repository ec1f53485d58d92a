// A text as it stood when it last stopped changing.
import { useEffect, useState } from 'react';

/** Longer than a barcode reader leaves between its keys. */
const PAUSE_MS = 120;

export function useSettled(text: string): string {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
