import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {View} from 'react-native';
import {AppIcon} from '../../../src/components/AppIcon';
import {AppText} from '../../../src/components/AppText';
import type {DatePickerProps} from '../../../src/ports/datePicker';
import {useDateFormat} from '../../../src/utils/hooks/common/useDateFormat';

/** Shows the date as the phone's field does. A transparent input above it opens the browser's picker. */
export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
}: DatePickerProps) {
  const {formatDate} = useDateFormat();
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 rounded-2xl border border-stroke bg-surface px-4 py-2 dark:bg-surface-dark">
      <AppText className="flex-1">{formatDate(value)}</AppText>
      <AppIcon icon={Calendar} tone="secondary" />
      <input
        type="date"
        aria-label={accessibilityLabel}
        value={value}
        min={minimumDate}
        max={maximumDate}
        required
        onClick={({currentTarget}) => currentTarget.showPicker()}
        onChange={({target}) => target.validity.valid && onChange(target.value)}
        style={{position: 'absolute', inset: 0, width: '100%', opacity: 0}}
      />
    </View>
  );
}
