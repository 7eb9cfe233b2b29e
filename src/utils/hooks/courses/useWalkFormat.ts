import {estimateWalkingMinutes} from '@michikusa/core/rules/courseRuns';
import {
  calculateBearing,
  getCompassPoint,
} from '@michikusa/core/rules/direction';
import {calculateDistanceM, type Coordinate} from '@michikusa/core/rules/geo';
import {useTranslation} from 'react-i18next';
import {formatInteger, formatKilometers} from '../../helpers/numbers';

// Closer than this, a direction is only GPS noise.
const MIN_DIRECTION_DISTANCE_M = 10;

export function useWalkFormat() {
  const {t} = useTranslation();

  /** 350m or 1.2km */
  function formatDistance(distanceM: number): string {
    return Math.round(distanceM) < 1000
      ? t('walk.meters', {value: formatInteger(distanceM)})
      : t('walk.kilometers', {value: formatKilometers(distanceM)});
  }

  /** 約1時間20分 */
  function formatWalkingTime(lengthM: number): string {
    const totalMinutes = estimateWalkingMinutes(lengthM);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('walk.duration.minutes', {minutes});
    }
    return minutes === 0
      ? t('walk.duration.hours', {hours})
      : t('walk.duration.hoursAndMinutes', {hours, minutes});
  }

  /** 北東へ350m */
  function formatDirection(origin: Coordinate, target: Coordinate): string {
    const distanceM = calculateDistanceM(origin, target);
    if (distanceM < MIN_DIRECTION_DISTANCE_M) {
      return t('walk.nearby');
    }
    const compassPoint = getCompassPoint(calculateBearing(origin, target));
    return t('walk.direction', {
      compassPoint: t(`walk.compass.${compassPoint}`),
      distance: formatDistance(distanceM),
    });
  }

  return {formatDistance, formatWalkingTime, formatDirection};
}
