import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/cards/ListRow';
import {useAppNavigation} from '../../navigation/useAppNavigation';

export function LegalLinks() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        icon={DocumentText}
        hue="sky"
        title={t('common.legal.terms')}
        onPress={() => navigation.navigate('LegalText', {document: 'terms'})}
      />
      <ListRow
        icon={Lock}
        hue="violet"
        title={t('common.legal.privacy')}
        onPress={() => navigation.navigate('LegalText', {document: 'privacy'})}
      />
    </>
  );
}
