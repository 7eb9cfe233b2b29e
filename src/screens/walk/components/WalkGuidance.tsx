import {calculateBearing} from '@michikusa/core/rules/direction';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconDisc} from '../../../components/IconDisc';
import {listRemainingCheckpoints} from '../../../services/walks/walkProgress';
import type {ActiveWalk} from '../../../store/activeWalk';
import {useWalkFormat} from '../../../utils/hooks/courses/useWalkFormat';
import {useWalkGuidance} from '../../../utils/hooks/courses/useWalkGuidance';
import {useLocationAccess} from '../../../utils/hooks/location/useLocationAccess';
import {CompassDial} from './CompassDial';
import {LabeledProgress} from './LabeledProgress';

/** The way to the next checkpoint, and the progress so far. */
export function WalkGuidance({walk}: {walk: ActiveWalk}) {
  const {t} = useTranslation();
  const {formatDirection} = useWalkFormat();
  const {position, nextCheckpoint} = useWalkGuidance(walk);
  const {restriction} = useLocationAccess();
  const totalCount = walk.run.checkpoints.length;
  const passedCount = totalCount - listRemainingCheckpoints(walk).length;
  if (!nextCheckpoint) {
    return null;
  }
  return (
    <>
      <View className="flex-row flex-wrap items-center gap-4">
        {position ? (
          <CompassDial bearing={calculateBearing(position, nextCheckpoint)} />
        ) : (
          <IconDisc icon={Gps} hue="green" size={96} />
        )}
        <View className="shrink grow basis-[8rem]">
          <AppText variant="caption" tone="secondary">
            {t('walk.active.next')}
          </AppText>
          <AppText variant="heading">{nextCheckpoint.name}</AppText>
          {position ? (
            <AppText variant="title" tone="violet" testID="walk-direction">
              {formatDirection(position, nextCheckpoint)}
            </AppText>
          ) : (
            <AppText tone="secondary">
              {restriction
                ? t(`walk.location.${restriction}.title`)
                : t('walk.active.locating')}
            </AppText>
          )}
        </View>
      </View>
      <LabeledProgress
        hue="green"
        ratio={passedCount / totalCount}
        label={t('walk.active.progress', {passedCount, totalCount})}
      />
    </>
  );
}
