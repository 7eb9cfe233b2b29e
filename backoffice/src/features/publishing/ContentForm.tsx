import {Alert, Box, Stack} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import type {FieldValues} from 'react-hook-form';
import {Fieldset} from '../../forms/Fieldset';
import {RecordForm} from '../../forms/RecordForm';
import type {ContentKind} from './contentKind';
import {PublicationCard} from './PublicationCard';

interface ContentFormProps {
  kind: ContentKind;
  record: FieldValues;
  onSave: (values: FieldValues) => Promise<unknown>;
  actions?: ReactNode;
}

export function ContentForm({kind, ...formProps}: ContentFormProps) {
  const translate = useTranslate();
  const lockMessage = kind.getLockMessage?.(formProps.record);
  const isReadOnly = kind.isReadOnly?.(formProps.record) ?? false;
  return (
    <RecordForm
      {...formProps}
      schema={kind.schema}
      exitPath={`/${kind.name}`}
      submitLabel={isReadOnly ? null : undefined}
    >
      {lockMessage && (
        <Alert severity="info" sx={{mb: 2}}>
          {translate(lockMessage)}
        </Alert>
      )}
      <Stack direction={{lg: 'row'}} alignItems={{lg: 'start'}} gap={2}>
        <Box flex={1} minWidth={0}>
          <Fieldset isLocked={isReadOnly}>
            <Stack gap={2}>
              <kind.Inputs />
            </Stack>
          </Fieldset>
        </Box>
        {kind.isPublishable && (
          <Box width={{lg: '20.25rem'}} position={{lg: 'sticky'}} top={16}>
            <PublicationCard isLocked={lockMessage !== undefined} />
          </Box>
        )}
      </Stack>
    </RecordForm>
  );
}
