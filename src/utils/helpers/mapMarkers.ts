import type {Checkpoint} from '@michikusa/core/contract/courseContent';
import type {MapMarker} from '../../ports/mapView';

/** Numbers places from 1. A map and its list both draw from these markers. */
export function buildMarker(
  {name, lat, lng, radiusM}: Checkpoint,
  index: number,
  {isCompleted = false, isNext = false} = {},
): MapMarker {
  const label = String(index + 1);
  const openState = isNext ? 'next' : 'pending';
  const state = isCompleted ? 'completed' : openState;
  return {id: label, label, title: name, lat, lng, radiusM, state};
}
