import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {RootParamList} from './rootParamList';

/** To reach a tab from an inner screen, use `popTo('Tabs', {screen})`; `navigate` would stack a second copy. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
