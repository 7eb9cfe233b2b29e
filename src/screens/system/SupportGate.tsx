import {isOlderVersion} from '@michikusa/core/rules/appVersion';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {announceError} from '../../components/feedback/toast';
import {useCity} from '../../utils/hooks/city/useCity';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {BlockingScreen} from './BlockingScreen';

/** Shows the app only on a phone, and only at a version that the city still supports. */
export function SupportGate({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const {deviceSystem} = useRuntime();
  const city = useCity().data;

  if (deviceSystem.getDeviceClass() === 'tablet') {
    return (
      <BlockingScreen
        icon={Mobile}
        title={t('common.tablet.title')}
        message={t('common.tablet.message')}
      />
    );
  }
  if (city && isOlderVersion(deviceSystem.appVersion, city.minimumAppVersion)) {
    const storeUrl =
      deviceSystem.platform === 'ios' ? city.appStoreUrl : city.playStoreUrl;
    return (
      <BlockingScreen
        icon={Refresh}
        title={t('common.update.title')}
        message={t('common.update.message')}
      >
        {storeUrl !== null && (
          <PillButton
            label={t('common.update.action')}
            onPress={() => deviceSystem.openUrl(storeUrl).catch(announceError)}
          />
        )}
      </BlockingScreen>
    );
  }
  return children;
}
