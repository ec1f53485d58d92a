// Keeps fields clear of the on-screen keyboard, and hears a computer's.
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface KeyPress {
  /** Such as `a`, `F2` or `Ctrl+Enter`. A Mac's Command key counts as Ctrl. */
  name: string;
  /** Whether a text field has the focus. */
  inField: boolean;
}

export interface Keyboard {
  /** Only a computer has it. Nothing is heard while a dialog is open. Return true to take the key. Gives a way to stop. */
  listen?: (listener: (press: KeyPress) => boolean) => () => void;
  Provider: ComponentType<PropsWithChildren>;
  /** Makes room for the keyboard at its end, and scrolls the focused field clear of it and of a `Footer` on it. */
  ScrollView: ComponentType<ScrollViewProps & { footerHeight?: number }>;
  /** Goes under a `ScrollView`, and slides up over it to stand on the keyboard. */
  Footer: ComponentType<PropsWithChildren>;
  /** Shrinks to the space that the keyboard leaves. Put no `ScrollView` of these inside it. */
  AvoidingView: ComponentType<ViewProps>;
}
