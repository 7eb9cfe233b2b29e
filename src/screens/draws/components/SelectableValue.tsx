import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

interface SelectableValueProps {
  label: string;
  value: string;
  testID?: string;
}

/** A code that people copy or compare. */
export function SelectableValue({label, value, testID}: SelectableValueProps) {
  return (
    <View className="gap-1 rounded-2xl bg-subtle p-3 dark:bg-subtle-dark">
      <AppText variant="label">{label}</AppText>
      <AppText testID={testID} variant="caption" selectable>
        {value}
      </AppText>
    </View>
  );
}
