import {useLanguage} from './useLanguage';

function createFormatters(locale: string) {
  const dateOptions = {timeZone: 'Asia/Tokyo', dateStyle: 'medium'} as const;
  const dateFormat = new Intl.DateTimeFormat(locale, dateOptions);
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...dateOptions,
    timeStyle: 'short',
  });
  const monthFormat = new Intl.DateTimeFormat(locale, {
    timeZone: dateOptions.timeZone,
    year: 'numeric',
    month: 'long',
  });
  return {
    /** Takes a timestamp or a YYYY-MM-DD date. */
    formatDate: (isoText: string) => dateFormat.format(new Date(isoText)),
    formatDateTime: (isoText: string) =>
      dateTimeFormat.format(new Date(isoText)),
    formatMonth: (isoText: string) => monthFormat.format(new Date(isoText)),
    formatAmount: (amount: number) => amount.toLocaleString(locale),
  };
}

const FORMATTERS = {
  ja: createFormatters('ja-JP'),
  en: createFormatters('en-GB'),
};

/** Dates and times are shown in Japan time, whatever the browser's zone. */
export function useFormatters() {
  return FORMATTERS[useLanguage()];
}
