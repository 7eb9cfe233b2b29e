import {useColorScheme} from 'nativewind';
import {THEMES, type Theme} from '../../../constants/theme';

export function useTheme(): Theme {
  return useColorScheme().colorScheme === 'dark' ? THEMES.dark : THEMES.light;
}
