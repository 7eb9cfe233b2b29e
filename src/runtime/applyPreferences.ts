import {colorScheme} from 'nativewind';
import {i18n} from '../utils/i18n';
import type {AppRuntime} from './appRuntime';

export function applyPreferences({
  stores,
  deviceSystem,
}: Pick<AppRuntime, 'stores' | 'deviceSystem'>): void {
  const {language, theme} = stores.preferences.getState();
  const phoneLanguage = deviceSystem.getLanguageTag().startsWith('ja')
    ? 'ja'
    : 'en';
  void i18n.changeLanguage(language ?? phoneLanguage);
  colorScheme.set(theme);
}
