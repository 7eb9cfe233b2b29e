import type {Language} from '@michikusa/core/contract/fields';
import {useLocaleState} from 'react-admin';
import {toLanguage} from './i18nProvider';

export function useLanguage(): Language {
  const [locale] = useLocaleState();
  return toLanguage(locale);
}
