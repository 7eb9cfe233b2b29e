import {DEFAULT_RADIUS_M, type Coordinate} from '@michikusa/core/rules/geo';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useItemList} from '../../../forms/ItemList';
import type {MapMarker} from '../../../map/MapEditor';
import {useSetFormValue} from './useSetFormValue';

/** The state shared by a map and the `PinList` below it. */
export function usePinList(source: string, newPinValues: object = {}) {
  const list = useItemList(source);
  const setFormValue = useSetFormValue();
  const pins: (MapMarker & {id?: string | null})[] = useWatch({name: source});
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);

  function addPin(position?: Coordinate) {
    const pin = {
      name: '',
      lat: null,
      lng: null,
      radiusM: DEFAULT_RADIUS_M,
      ...newPinValues,
      ...position,
    };
    // Focusing the new inputs would scroll away from the map between two clicks.
    list.append(pin, {shouldFocus: !position});
    setExpandedIndex(pins.length);
  }

  function movePin(index: number, {lat, lng}: Coordinate) {
    setFormValue(`${source}.${index}.lat`, lat);
    setFormValue(`${source}.${index}.lng`, lng);
    setExpandedIndex(index);
  }

  return {list, pins, expandedIndex, setExpandedIndex, addPin, movePin};
}
