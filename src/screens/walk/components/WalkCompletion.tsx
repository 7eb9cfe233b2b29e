import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CelebrationBadge} from '../../../components/art/CelebrationBadge';
import type {ActiveWalk} from '../../../store/activeWalk';
import {buildMarker} from '../../../utils/helpers/mapMarkers';
import {EarnedPoints} from './EarnedPoints';
import {MapCard} from './MapCard';

export function WalkCompletion({walk}: {walk: ActiveWalk}) {
  const {t} = useTranslation();
  const {pointsAwarded, checkpoints} = walk.run;
  return (
    <View className="gap-3">
      <CelebrationBadge icon={Flag} hue="green" />
      <AppText variant="title" role="heading" className="text-center">
        {t('walk.result.completed.title')}
      </AppText>
      <EarnedPoints points={pointsAwarded} />
      <AppText tone="secondary" className="text-center">
        {t('walk.result.completed.message', {count: checkpoints.length})}
      </AppText>
      {pointsAwarded === 0 && (
        <AppText tone="secondary" className="text-center">
          {t('walk.result.completed.noPoints')}
        </AppText>
      )}
      <MapCard
        polylines={walk.polylines}
        markers={checkpoints.map((checkpoint, index) =>
          buildMarker(checkpoint, index, {isCompleted: true}),
        )}
        accessibilityLabel={t('walk.result.completed.map')}
      />
    </View>
  );
}
