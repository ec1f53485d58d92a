// Keeps fields clear of the on-screen keyboard.
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface Keyboard {
  Provider: ComponentType<PropsWithChildren>;
  /** Scrolls the focused field clear of the keyboard, and of a footer that stands on it. */
  ScrollView: ComponentType<ScrollViewProps & { footerHeight?: number }>;
  /** Shrinks to the space that the keyboard leaves. */
  AvoidingView: ComponentType<ViewProps>;
  /** How much of the window it covers, from when it starts to open until it has closed. */
  height: () => number;
  /** Gives a function that stops listening. */
  onChange: (listener: () => void) => () => void;
}
