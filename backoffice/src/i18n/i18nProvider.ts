import japaneseMessages from '@bicstone/ra-language-japanese';
import {languageSchema, type Language} from '@michikusa/core/contract/fields';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import englishMessages from 'ra-language-english';
import {mergeTranslations, type I18nProvider} from 'react-admin';
import {preferenceStore} from '../preferenceStore';
import en from './en.json';
import ja from './ja.json';

export type Translations = Record<Language, object>;

const BASE_TRANSLATIONS: Translations[] = [
  {ja: japaneseMessages, en: englishMessages},
  {ja, en},
];

export function toLanguage(locale: unknown): Language {
  return languageSchema.catch('ja').parse(locale);
}

function createI18nProvider(translations: Translations[]): I18nProvider {
  return polyglotI18nProvider(
    locale =>
      mergeTranslations(
        ...translations.map(messages => messages[toLanguage(locale)]),
      ),
    toLanguage(
      preferenceStore.getItem('locale', navigator.language.slice(0, 2)),
    ),
    [],
    // Lets a label be either a translation key or text that is ready to display.
    {onMissingKey: (text: string) => text},
  );
}

export const i18nProvider = createI18nProvider(BASE_TRANSLATIONS);

/** Features import the API client, which imports this module, so they are handed in instead of imported. */
export function registerTranslations(translations: Translations[]): void {
  Object.assign(
    i18nProvider,
    createI18nProvider([...BASE_TRANSLATIONS, ...translations]),
  );
}
