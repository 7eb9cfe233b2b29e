import type {IsoDate} from '@michikusa/core/rules/calendar';
import type {ComponentType} from 'react';

export interface DatePickerProps {
  value: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  onChange: (date: IsoDate) => void;
  accessibilityLabel: string;
}

/** A field-sized control that opens the platform's picker on Gregorian dates in Japan time. */
export type DatePicker = ComponentType<DatePickerProps>;
