// How much larger than usual the phone's owner has asked for text to be.
import { useWindowDimensions } from 'react-native';

export const MAX_TEXT_SCALE = 1.6;
/** Past this, titles and dock labels stop growing, and crowded rows are laid out differently. */
export const LARGE_TEXT = 1.2;

export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
