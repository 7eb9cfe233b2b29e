import {
  PUBLICATION_STATUSES,
  type Publication,
  type PublicationStatus,
} from '@michikusa/core/contract/staff/content';
import {Typography} from '@mui/material';
import {
  RadioButtonGroupInput,
  useRecordContext,
  useTranslate,
} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {SectionCard} from '../../components/SectionCard';
import {JapanDateTimeInput} from '../../forms/JapanDateTimeInput';
import {useFormatters} from '../../i18n/useFormatters';

const STATUS_CHOICES = PUBLICATION_STATUSES.map(id => ({
  id,
  name: `publishing.statusChoices.${id}`,
}));

export function PublicationCard({isLocked}: {isLocked: boolean}) {
  const translate = useTranslate();
  const {formatDateTime} = useFormatters();
  const record = useRecordContext<Publication>();
  const status: PublicationStatus = useWatch({name: 'status'});
  const publishedAt =
    status === 'published' &&
    record?.status === 'published' &&
    record.publishAt;
  return (
    <SectionCard title="publishing.publication">
      <RadioButtonGroupInput
        source="status"
        label="fields.status"
        choices={STATUS_CHOICES}
        row={false}
        readOnly={isLocked}
        helperText={false}
        sx={{mb: 1.5}}
      />
      {status === 'scheduled' && (
        <JapanDateTimeInput
          source="publishAt"
          label="fields.publishAt"
          isRequired
        />
      )}
      <Typography variant="body2" color="textSecondary">
        {publishedAt
          ? translate('publishing.publishedSince', {
              time: formatDateTime(publishedAt),
            })
          : translate(`publishing.statusHints.${status}`)}
      </Typography>
    </SectionCard>
  );
}
