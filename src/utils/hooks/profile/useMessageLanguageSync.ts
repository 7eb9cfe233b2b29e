import type {Language} from '@michikusa/core/contract/fields';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppRuntime} from '../../../runtime/appRuntime';
import {getCurrentLanguage} from '../../i18n';
import {useResumeEffect} from '../common/useResumeEffect';
import {useRuntime} from '../common/useRuntime';

async function sendMessageLanguage(
  {api, stores}: AppRuntime,
  language: Language,
): Promise<void> {
  if (stores.messageLanguage.getState().confirmedLanguage === language) {
    return;
  }
  // The server's value is unknown until it replies.
  await stores.messageLanguage.resetState();
  await api.profile.updatePreferences({body: {language}});
  await stores.messageLanguage.saveState({confirmedLanguage: language});
}

/** Keeps the language of mail and SMS equal to the app's. A failed request is repeated on the next resume. */
export function useMessageLanguageSync(): void {
  const runtime = useRuntime();
  // Subscribes to changes of language.
  useTranslation();
  const language = getCurrentLanguage();
  useResumeEffect(
    useCallback(
      () => sendMessageLanguage(runtime, language).catch(() => undefined),
      [runtime, language],
    ),
  );
}
