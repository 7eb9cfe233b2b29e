import type {EventInput} from '@michikusa/core/contract/staff/events';
import {DEFAULT_RADIUS_M, type Coordinate} from '@michikusa/core/rules/geo';
import {FormControlLabel, Stack, Switch} from '@mui/material';
import {TextInput, useTranslate} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../../components/SectionCard';
import {MapEditor} from '../../../map/MapEditor';
import {PositionInputs} from './PositionInputs';
import {useSetFormValue} from './useSetFormValue';

const UNPLACED_VENUE = {lat: null, lng: null, radiusM: DEFAULT_RADIUS_M};

export function EventCheckInCard() {
  const translate = useTranslate();
  const setFormValue = useSetFormValue();
  const [place, venueName] = useWatch<EventInput, ['place', 'venueName']>({
    name: ['place', 'venueName'],
  });
  const moveVenue = (position: Coordinate) =>
    setFormValue('place', {...place, ...position});
  return (
    <SectionCard
      title="publishing.event.checkIn"
      description="publishing.event.checkInHint"
    >
      <TextInput
        source="joinCode"
        label="publishing.event.code"
        helperText="publishing.event.codeHint"
        autoComplete="off"
      />
      <FormControlLabel
        label={translate('publishing.event.usePlace')}
        control={
          <Switch
            checked={Boolean(place)}
            onChange={(_event, isChecked) =>
              setFormValue('place', isChecked ? UNPLACED_VENUE : null)
            }
          />
        }
      />
      {place && (
        <Stack gap={2} mt={1}>
          <MapEditor
            label="publishing.event.placeMap"
            markers={[{...place, name: venueName}]}
            onAdd={moveVenue}
            onMarkerMove={(_index, position) => moveVenue(position)}
          />
          <PositionInputs source="place" />
        </Stack>
      )}
    </SectionCard>
  );
}
