import type {FieldChange} from '@michikusa/core/contract/staff/imports';
import {Typography} from '@mui/material';
import {useTranslate} from 'react-admin';

export function ChangeList({changes}: {changes: FieldChange[]}) {
  const translate = useTranslate();

  function formatValue(field: FieldChange['field'], value: string): string {
    if (!value) {
      return translate('imports.table.blank');
    }
    return field === 'type' ? translate(`values.schoolType.${value}`) : value;
  }

  return changes.map(({field, before, after}) => (
    <Typography key={field} variant="body2" color="warning">
      {translate('imports.table.change', {
        field: translate(`imports.fields.${field}`),
        before: formatValue(field, before),
        after: formatValue(field, after),
      })}
    </Typography>
  ));
}
