// All colour comes through this hook.
import { createContext, use } from 'react';
import { type Palette, PALETTES } from './tokens';

export const ThemeContext = createContext<Palette>(PALETTES.dark);

export function useTheme(): Palette {
  return use(ThemeContext);
}
