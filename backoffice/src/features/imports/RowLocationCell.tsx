import type {RowLocation} from '@michikusa/core/contract/staff/imports';
import {TableCell} from '@mui/material';
import {useTranslate} from 'react-admin';

export function RowLocationCell({location}: {location: RowLocation}) {
  const translate = useTranslate();
  return (
    <TableCell
      data-label={translate('imports.table.row')}
      sx={{width: 64, whiteSpace: 'nowrap'}}
    >
      {location.sheetName} {location.rowNumber}
    </TableCell>
  );
}
