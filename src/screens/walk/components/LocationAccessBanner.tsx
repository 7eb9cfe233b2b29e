import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';
import {useLocationAccess} from '../../../utils/hooks/location/useLocationAccess';

export function LocationAccessBanner() {
  const {t} = useTranslation();
  const {deviceSystem} = useRuntime();
  const {restriction} = useLocationAccess();
  if (!restriction) {
    return null;
  }
  return (
    <Banner
      hue="orange"
      icon={LocationSlash}
      title={t(`walk.location.${restriction}.title`)}
      message={t(`walk.location.${restriction}.message`)}
    >
      <PillButton
        label={t('walk.location.openSettings')}
        onPress={() => deviceSystem.openAppSettings()}
      />
    </Banner>
  );
}
