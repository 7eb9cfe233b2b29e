import {getDateParts, type IsoDate} from '@michikusa/core/rules/calendar';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useState} from 'react';
import {Keyboard, Platform, Pressable, View} from 'react-native';
import {AppIcon} from '../src/components/AppIcon';
import {AppText} from '../src/components/AppText';
import {getInputBorderClass} from '../src/components/form/inputBorder';
import type {DatePickerProps} from '../src/ports/datePicker';
import {useDateFormat} from '../src/utils/hooks/common/useDateFormat';
import {useTheme} from '../src/utils/hooks/common/useTheme';
import {getCurrentLanguage} from '../src/utils/i18n';

const NOON_HOUR = 12;

// The pickers work in the phone's zone, so a date is passed as local noon and read back from local fields.
function toLocalNoon(date: IsoDate): Date {
  const {year, month, day} = getDateParts(date);
  return new Date(year, month - 1, day, NOON_HOUR);
}

function toIsoDate(local: Date): IsoDate {
  const utcMs = Date.UTC(
    local.getFullYear(),
    local.getMonth(),
    local.getDate(),
  );
  return new Date(utcMs).toISOString().slice(0, 10);
}

/** Opens Android's calendar dialog, or expands iOS's wheels below the field. */
export function SystemDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
}: DatePickerProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const {isDark} = useTheme();
  const formattedDate = useDateFormat().formatDate(value);
  const pickerProps = {
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toIsoDate(date)),
  };

  function togglePicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({...pickerProps, mode: 'date'});
    } else {
      setIsExpanded(!isExpanded);
    }
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={formattedDate}
        onPress={togglePicker}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-2xl bg-surface px-4 py-2 active:opacity-60 dark:bg-surface-dark ${getInputBorderClass(isExpanded, false)}`}
      >
        <AppText className="flex-1">{formattedDate}</AppText>
        <AppIcon icon={Calendar} tone="secondary" />
      </Pressable>
      {isExpanded && (
        <View className="items-center">
          <DateTimePicker
            {...pickerProps}
            mode="date"
            display="spinner"
            locale={`${getCurrentLanguage()}@calendar=gregorian`}
            themeVariant={isDark ? 'dark' : 'light'}
          />
        </View>
      )}
    </View>
  );
}
