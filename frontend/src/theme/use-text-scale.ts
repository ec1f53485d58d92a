// How much larger than usual the phone's owner has asked for text to be.
import { createContext, use } from 'react';

export const MAX_TEXT_SCALE = 1.6;
/** Past this, titles and dock labels stop growing, and crowded rows are laid out differently. */
export const LARGE_TEXT = 1.2;

export const FontScaleContext = createContext(1);

export function useTextScale(): number {
  return Math.min(use(FontScaleContext), MAX_TEXT_SCALE);
}
