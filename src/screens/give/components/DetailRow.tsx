import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {Tone} from '../../../constants/theme';

interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label and its value, which screen readers announce together. */
export function DetailRow({label, value, tone}: DetailRowProps) {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4"
    >
      <AppText tone="secondary" className="shrink">
        {label}
      </AppText>
      <AppText variant="strong" tone={tone} className="shrink">
        {value}
      </AppText>
    </View>
  );
}
