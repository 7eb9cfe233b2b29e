import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

export function ValueRow({label, value}: {label: string; value: string}) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-3"
    >
      <AppText tone="secondary" className="shrink">
        {label}
      </AppText>
      <AppText variant="strong" className="shrink">
        {value}
      </AppText>
    </View>
  );
}
