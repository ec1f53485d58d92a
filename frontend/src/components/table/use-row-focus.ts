// A keyboard's way through a table. Tab passes over the rows, and the arrow keys move between them.
import { type Ref, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

/** A row's tick box, and the button in its first cell that opens it. */
export type Control = 'tick' | 'opener';

export interface Focus {
  ref: Ref<View>;
  tabIndex: 0 | -1;
  onFocus: () => void;
}

interface KeyEvent {
  key: string;
  target: unknown;
  currentTarget: { contains: (target: unknown) => boolean };
  preventDefault: () => void;
}

/** Spread these onto a view. Only a browser sends it keys. */
export interface Keys {
  onKeyDown: (event: KeyEvent) => void;
}

export function onKey(key: string, act: () => void): Keys {
  return {
    onKeyDown(event) {
      // A dialog's keys reach the views that it was opened from.
      if (event.key !== key || !event.currentTarget.contains(event.target)) return;
      event.preventDefault();
      act();
    },
  };
}

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** `openAt` is the row whose record is open, or -1 if it is not among them. Closing the record gives that row the focus again. */
export function useRowFocus(openAt: number | undefined): {
  focusOf: (control: Control, index: number) => Focus;
  keys: Keys;
} {
  const views = useRef<Record<Control, (View | null)[]>>({ tick: [], opener: [] });
  const [last, setLast] = useState<{ control: Control; index: number }>({ control: 'opener', index: 0 });

  const wasOpenAt = useRef(openAt);
  useEffect(() => {
    if (openAt === undefined) views.current.opener[wasOpenAt.current ?? -1]?.focus();
    wasOpenAt.current = openAt;
  }, [openAt]);

  return {
    focusOf: (control, index) => ({
      ref: (view) => void (views.current[control][index] = view),
      // The first row is always drawn, and the last one used may have been scrolled away.
      tabIndex: index === 0 || index === last.index ? 0 : -1,
      onFocus: () => setLast({ control, index }),
    }),
    keys: {
      onKeyDown(event) {
        const step = STEPS[event.key];
        const next = step && views.current[last.control][last.index + step];
        if (!next) return;
        event.preventDefault();
        next.focus();
      },
    },
  };
}
