import type {IsoDate} from '@michikusa/core/rules/calendar';
import {useLanguage} from './useLanguage';

export function useMonthFormatter(): (date: IsoDate) => string {
  const language = useLanguage();
  return date =>
    new Date(date).toLocaleDateString(language, {
      year: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    });
}
