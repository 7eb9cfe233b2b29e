import {useTranslation} from 'react-i18next';

/** Picks the English name of the city or a ward where the app is in English and one exists. */
export function useLocalizedName() {
  const {i18n} = useTranslation();
  return (record: {name: string; nameEn: string | null}) =>
    i18n.language === 'en' && record.nameEn ? record.nameEn : record.name;
}
