import {Table, TableBody, TableCell, TableRow} from '@mui/material';
import {useTranslate} from 'react-admin';

/** Each `label` is a translation key. */
export function FigureTable({rows}: {rows: {label: string; value: string}[]}) {
  const translate = useTranslate();
  return (
    <Table size="small">
      <TableBody>
        {rows.map(({label, value}) => (
          <TableRow key={label}>
            <TableCell component="th" scope="row">
              {translate(label)}
            </TableCell>
            <TableCell
              align="right"
              sx={{fontWeight: 700, whiteSpace: 'nowrap'}}
            >
              {value}
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
