import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {useAppNavigation} from '../../../navigation/useAppNavigation';

export function EarningGuideButton({
  variant = 'outline',
}: {
  variant?: 'filled' | 'outline';
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PillButton
      variant={variant}
      label={t('give.earning.open')}
      onPress={() =>
        navigation.navigate('EarningGuide', undefined, {pop: true})
      }
    />
  );
}
