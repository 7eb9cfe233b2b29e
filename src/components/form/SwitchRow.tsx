import {HUE_RAMPS, NEUTRAL_COLORS} from '@michikusa/core/brand/palette';
import {Switch} from 'react-native';
import {ListRow} from '../cards/ListRow';

const TRACK_COLORS = {
  false: NEUTRAL_COLORS.stroke.DEFAULT,
  true: HUE_RAMPS.green[500],
};

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          // Unlike `View`, `Switch` does not translate `aria-label` on a phone.
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          disabled={isDisabled}
          hitSlop={12}
          trackColor={TRACK_COLORS}
          thumbColor={NEUTRAL_COLORS.surface.DEFAULT}
        />
      }
    />
  );
}
