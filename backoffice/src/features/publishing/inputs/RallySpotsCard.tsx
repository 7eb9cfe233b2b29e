import {MIN_SPOT_POINTS} from '@michikusa/core/rules/awards';
import {Alert, Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {SectionCard} from '../../../components/SectionCard';
import {NumericInput} from '../../../forms/NumericInput';
import {ParagraphInput} from '../../../forms/ParagraphInput';
import {MapEditor} from '../../../map/MapEditor';
import {useIsInUse} from '../useIsInUse';
import {PinList} from './PinList';
import {usePinList} from './usePinList';

export function RallySpotsCard() {
  const translate = useTranslate();
  const hasStamps = useIsInUse();
  const pinList = usePinList('spots', {
    id: null,
    description: '',
    points: MIN_SPOT_POINTS,
  });
  return (
    <SectionCard title="fields.spots" description="publishing.event.spotsHint">
      <Stack gap={2}>
        {hasStamps && (
          <Alert severity="info">{translate('errors.rally_has_stamps')}</Alert>
        )}
        <MapEditor
          label="publishing.event.spotsMap"
          markers={pinList.pins}
          onAdd={pinList.addPin}
          onMarkerMove={pinList.movePin}
        />
        <PinList
          pinList={pinList}
          itemLabel="publishing.event.spot"
          canRemove={index => !hasStamps || !pinList.pins[index]?.id}
        >
          {source => (
            <>
              <NumericInput
                source={`${source}.points`}
                label="fields.points"
                isRequired
              />
              <ParagraphInput
                source={`${source}.description`}
                label="fields.description"
                minRows={2}
              />
            </>
          )}
        </PinList>
      </Stack>
    </SectionCard>
  );
}
