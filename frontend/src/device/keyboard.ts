// Keeps fields clear of the on-screen keyboard.
import type { ComponentType, PropsWithChildren } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

export interface Keyboard {
  Provider: ComponentType<PropsWithChildren>;
  /** Makes room for the keyboard at its end, and scrolls the focused field clear of it and of a `Footer` on it. */
  ScrollView: ComponentType<ScrollViewProps & { footerHeight?: number }>;
  /** Goes under a `ScrollView`, and slides up over it to stand on the keyboard. */
  Footer: ComponentType<PropsWithChildren>;
  /** Shrinks to the space that the keyboard leaves. Put no `ScrollView` of these inside it. */
  AvoidingView: ComponentType<ViewProps>;
}
