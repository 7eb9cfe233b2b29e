import 'intl-pluralrules';
import type {Language} from '@michikusa/core/contract/fields';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import en from '../../translations/en';
import ja from '../../translations/ja';
import {NUMBER_FORMAT} from './helpers/numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof ja};
  }
}

// Typed as Japanese, so that a key missing from English fails the type check.
const resources: Record<Language, {translation: typeof ja}> = {
  ja: {translation: ja},
  en: {translation: en},
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'ja',
  fallbackLng: 'ja',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});

// The built-in formatter creates and keeps an Intl.NumberFormat for each distinct value.
i18n.services.formatter?.add('number', value => NUMBER_FORMAT.format(value));

export function getCurrentLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'ja';
}
