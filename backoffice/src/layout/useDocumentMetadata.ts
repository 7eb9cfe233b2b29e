import {useEffect} from 'react';
import {useTranslate} from 'react-admin';
import {useLanguage} from '../i18n/useLanguage';

/** Keeps the document's title and language in step with the page. */
export function useDocumentMetadata(pageTitle: string): void {
  const translate = useTranslate();
  const language = useLanguage();
  const documentTitle = translate('layout.documentTitle', {pageTitle});
  useEffect(() => {
    document.title = documentTitle;
    document.documentElement.lang = language;
  }, [documentTitle, language]);
}
