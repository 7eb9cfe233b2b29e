import type {CityEvent} from '@michikusa/core/contract/events';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {ConfettiBurst} from '../../../components/art/ConfettiBurst';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {Sheet} from '../../../components/sheets/Sheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {SpotStamp} from '../../../utils/hooks/events/useSpotStamp';
import {EarnedPoints} from './EarnedPoints';
import {StampMark} from './StampMark';

interface StampResultSheetProps {
  rally: CityEvent;
  stamp: SpotStamp;
  onClose: () => void;
}

export function StampResultSheet({
  rally,
  stamp,
  onClose,
}: StampResultSheetProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {spot, spotPointsAwarded, rallyPointsAwarded, remainingSpotCount} =
    stamp;

  function openStampBook() {
    onClose();
    navigation.navigate('StampBook', {id: rally.id});
  }

  return (
    <Sheet isOpen title={t('walk.rally.stamped')} onClose={onClose}>
      <ConfettiBurst size={200}>
        <StampMark
          spotIndex={rally.spots.findIndex(({id}) => id === spot.id)}
          isStamped
          size={140}
        />
      </ConfettiBurst>
      <AppText variant="title" className="text-center">
        {spot.name}
      </AppText>
      <EarnedPoints points={spotPointsAwarded + rallyPointsAwarded} />
      {remainingSpotCount > 0 ? (
        <AppText tone="secondary" className="text-center">
          {t('walk.rally.remaining', {count: remainingSpotCount})}
        </AppText>
      ) : (
        <Banner
          hue="yellow"
          icon={MedalStar}
          title={t('walk.rally.completed')}
          message={
            rallyPointsAwarded > 0
              ? t('walk.rally.bonusIncluded', {count: rallyPointsAwarded})
              : t('walk.events.thanks')
          }
        />
      )}
      <PillButton label={t('walk.rally.openBook')} onPress={openStampBook} />
    </Sheet>
  );
}
