// How many rows fill a list's frame, found by drawing a few and measuring them before anything is painted.
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

const FIRST_TRY = 3;

interface Measured {
  ref: RefObject<View | null>;
  onLayout?: () => void;
}

/** Spread each part onto its view: the `frame` shows the `top`, which ends with the `rows`. */
interface Screenful {
  count: number;
  frame: Measured;
  top: Measured;
  rows: Measured;
}

export function useScreenful(total: number, frozen: boolean): Screenful {
  'use memo';
  const [room, setRoom] = useState(FIRST_TRY);
  const count = Math.min(room, total);
  const frame = useRef<View>(null);
  const top = useRef<View>(null);
  const rows = useRef<View>(null);

  function fit(atLeast: number): void {
    if (frozen || !frame.current || !top.current || !rows.current?.offsetHeight) return;
    const spare = frame.current.offsetHeight - top.current.offsetHeight;
    const fitting = Math.max(count + Math.ceil((spare * count) / rows.current.offsetHeight), atLeast);
    if (Math.min(fitting, total) !== count) setRoom(fitting);
  }
  const fill = (): void => fit(room);
  useLayoutEffect(fill);

  return {
    count,
    frame: { ref: frame, onLayout: () => fit(1) },
    top: { ref: top, onLayout: fill },
    rows: { ref: rows },
  };
}
