import {
  eventInputSchema,
  staffEventRoutes,
  type SpotInput,
} from '@michikusa/core/contract/staff/events';
import EventOutlined from '@mui/icons-material/EventOutlined';
import {BooleanInput, TextInput, Translate} from 'react-admin';
import {useWatch, type FieldValues} from 'react-hook-form';
import {z} from 'zod';
import {Columns} from '../../../components/Columns';
import {SectionCard} from '../../../components/SectionCard';
import {ImageUploadInput} from '../../../forms/ImageUploadInput';
import {JapanDateTimeInput} from '../../../forms/JapanDateTimeInput';
import {NumericInput} from '../../../forms/NumericInput';
import {JapanDateTimeField} from '../../../lists/JapanDateTimeField';
import {TableColumn} from '../../../lists/tableColumns';
import type {ContentKind} from '../contentKind';
import {BasicsCard} from '../inputs/BasicsCard';
import {EventCheckInCard} from '../inputs/EventCheckInCard';
import {RallySpotsCard} from '../inputs/RallySpotsCard';
import {useIsInUse} from '../useIsInUse';

// What was typed before the type was switched is hidden, so it must not fail validation.
const eventFormSchema = z.preprocess(
  (values: FieldValues) => ({
    ...values,
    ...(values.isRally ? {place: null, joinCode: null} : {spots: []}),
  }),
  eventInputSchema,
);

function EventInputs() {
  const isRally: boolean = useWatch({name: 'isRally'});
  const hasParticipants = useIsInUse();
  return (
    <>
      <BasicsCard textSource="body" isTextRequired>
        <ImageUploadInput source="imageId" />
      </BasicsCard>
      <SectionCard title="publishing.event.schedule">
        <Columns minColumnWidth={260} rowGap={0}>
          <JapanDateTimeInput
            source="startsAt"
            label="fields.startsAt"
            isRequired
          />
          <JapanDateTimeInput
            source="endsAt"
            label="fields.endsAt"
            isRequired
          />
        </Columns>
        <Columns minColumnWidth={260} rowGap={0}>
          <TextInput source="venueName" label="fields.venueName" />
          <NumericInput
            source="points"
            label={
              isRally
                ? 'publishing.event.rallyPoints'
                : 'publishing.event.points'
            }
            isRequired
          />
        </Columns>
        <BooleanInput
          source="isRally"
          label="fields.isRally"
          readOnly={hasParticipants}
          helperText={
            hasParticipants
              ? 'errors.event_has_participants'
              : 'publishing.event.rallyHint'
          }
        />
      </SectionCard>
      {isRally ? <RallySpotsCard /> : <EventCheckInCard />}
    </>
  );
}

export const eventKind: ContentKind = {
  name: 'events',
  section: 'content',
  icon: EventOutlined,
  routes: staffEventRoutes,
  schema: eventFormSchema,
  defaultValues: {
    title: '',
    body: '',
    imageId: null,
    isRally: false,
    startsAt: null,
    endsAt: null,
    points: 0,
    venueName: null,
    place: null,
    joinCode: null,
    spots: [],
  },
  Inputs: EventInputs,
  columns: (
    <>
      <TableColumn
        label="fields.type"
        render={event => (
          <Translate
            i18nKey={
              event.isRally
                ? 'publishing.event.rally'
                : 'publishing.event.single'
            }
          />
        )}
      />
      <TableColumn
        source="startsAt"
        label="fields.startsAt"
        field={JapanDateTimeField}
        disableSort
      />
    </>
  ),
  isPublishable: true,
  prepareCopy: event => ({
    joinCode: null,
    spots: event.spots.map((spot: SpotInput) => ({...spot, id: null})),
  }),
};
