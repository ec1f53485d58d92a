// Styles that depend on the theme or on props, each made once and then shared by everything that looks the same.
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

const made = new Map<string, ViewStyle | TextStyle>();

/** Only for values from the theme: every distinct style is kept for good. */
export function sharedStyle<Style extends ViewStyle | TextStyle>(style: Style): Style {
  const key = JSON.stringify(style);
  if (!made.has(key)) made.set(key, StyleSheet.create({ style }).style);
  return made.get(key) as Style;
}
