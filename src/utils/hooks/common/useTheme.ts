import {createContext, useContext} from 'react';
import {THEMES, type Theme} from '../../../constants/theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
