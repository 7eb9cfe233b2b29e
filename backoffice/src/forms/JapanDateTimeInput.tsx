import {toJapanDate, toJapanTime} from '@michikusa/core/rules/calendar';
import {TextInput, useTranslate, type TextInputProps} from 'react-admin';

function formatLocalDateTime(timestamp: string | null | undefined): string {
  if (!timestamp) {
    return '';
  }
  const instant = new Date(timestamp);
  return `${toJapanDate(instant)}T${toJapanTime(instant)}`;
}

function parseLocalDateTime(localDateTime: string): string | null {
  return localDateTime ? `${localDateTime}:00+09:00` : null;
}

/** Edits an ISO timestamp as Japan time, whatever the browser's zone. */
export function JapanDateTimeInput({
  label,
  ...props
}: TextInputProps & {label: string}) {
  const translate = useTranslate();
  return (
    <TextInput
      {...props}
      type="datetime-local"
      label={translate('common.japanTimeLabel', {label: translate(label)})}
      format={formatLocalDateTime}
      parse={parseLocalDateTime}
      // Without a maximum, browsers accept six-digit years.
      slotProps={{htmlInput: {max: '9999-12-31T23:59'}}}
    />
  );
}
