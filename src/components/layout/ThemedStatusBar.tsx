import {StatusBar} from 'react-native';
import {useTheme} from '../../utils/hooks/common/useTheme';

export function ThemedStatusBar() {
  const {isDark} = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
