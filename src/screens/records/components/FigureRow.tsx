import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Figure} from '../../../components/Figure';

interface FigureRowProps {
  figures: {label: string; value: string; unit?: string}[];
}

/** Labelled figures side by side. They wrap when the text is large. */
export function FigureRow({figures}: FigureRowProps) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      {figures.map(({label, value, unit = ''}) => (
        <View key={label} accessible className="max-w-full grow">
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <Figure value={value} unit={unit} />
        </View>
      ))}
    </View>
  );
}
