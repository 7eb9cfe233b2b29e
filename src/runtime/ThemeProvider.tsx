import {useColorScheme} from 'nativewind';
import type {PropsWithChildren} from 'react';
import {THEMES} from '../constants/theme';
import {ThemeContext} from '../utils/hooks/common/useTheme';

/** The only caller of `useColorScheme`, which keeps its subscription after a component unmounts. */
export function ThemeProvider({children}: PropsWithChildren) {
  const isDark = useColorScheme().colorScheme === 'dark';
  return (
    <ThemeContext value={isDark ? THEMES.dark : THEMES.light}>
      {children}
    </ThemeContext>
  );
}
