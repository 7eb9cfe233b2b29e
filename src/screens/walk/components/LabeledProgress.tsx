import type {Hue} from '@michikusa/core/brand/palette';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';

interface LabeledProgressProps {
  label: string;
  ratio: number;
  hue: Hue;
}

export function LabeledProgress({label, ratio, hue}: LabeledProgressProps) {
  return (
    <View className="gap-2">
      <AppText variant="strong">{label}</AppText>
      <ProgressBar ratio={ratio} hue={hue} accessibilityLabel={label} />
    </View>
  );
}
