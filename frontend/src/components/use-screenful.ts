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

export function useScreenful(total: number, gap: number, frozen: boolean): Screenful {
  'use memo';
  const [room, setRoom] = useState(FIRST_TRY);
  const count = Math.min(room, total);
  const frame = useRef<View>(null);
  const top = useRef<View>(null);
  const rows = useRef<View>(null);

  function fill(): void {
    const height = rows.current?.offsetHeight;
    if (frozen || count === total || !height || !frame.current || !top.current) return;
    const empty = frame.current.offsetHeight - top.current.offsetHeight;
    if (empty > 0) setRoom(count + Math.ceil((empty * count) / height));
  }
  useLayoutEffect(fill);

  /** A keyboard leaves room for fewer. Enough stay for a search that takes the header away and finds only short rows. */
  function refit(): void {
    const heights = Array.from(rows.current?.children ?? [], (row) => row.getBoundingClientRect().height);
    const most = Math.ceil((frame.current?.offsetHeight ?? 0) / (Math.min(...heights.filter(Boolean)) + gap));
    if (!frozen && most > 0 && most < room) setRoom(most);
    else fill();
  }

  return {
    count,
    frame: { ref: frame, onLayout: refit },
    top: { ref: top, onLayout: fill },
    rows: { ref: rows },
  };
}
