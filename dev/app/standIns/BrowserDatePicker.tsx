import {FONT_FAMILIES} from '../../../src/constants/fonts';
import type {DatePickerProps} from '../../../src/ports/datePicker';
import {useTheme} from '../../../src/utils/hooks/common/useTheme';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  accessibilityLabel,
}: DatePickerProps) {
  const theme = useTheme();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      max={maximumDate}
      required
      onChange={({target}) => target.validity.valid && onChange(target.value)}
      style={{
        minHeight: 52,
        width: '100%',
        padding: '0 16px',
        border: `1px solid ${theme.stroke}`,
        borderRadius: 16,
        background: theme.surface,
        color: theme.tones.primary,
        colorScheme: theme.isDark ? 'dark' : 'light',
        font: `1.125rem ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
