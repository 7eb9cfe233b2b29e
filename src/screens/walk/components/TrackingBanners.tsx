import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import type {ActiveWalk} from '../../../store/activeWalk';
import {useWalkGuidance} from '../../../utils/hooks/courses/useWalkGuidance';
import {LocationAccessBanner} from './LocationAccessBanner';

/** Whatever keeps checkpoints from counting. */
export function TrackingBanners({walk}: {walk: ActiveWalk}) {
  const {t} = useTranslation();
  const {problem, isForegroundOnly} = useWalkGuidance(walk);
  return (
    <>
      <LocationAccessBanner />
      {problem && (
        <Banner
          hue="orange"
          icon={LocationSlash}
          message={t(`errors.${problem}`)}
        />
      )}
      {isForegroundOnly && (
        <Banner hue="orange" message={t('walk.active.foregroundOnly')} />
      )}
    </>
  );
}
