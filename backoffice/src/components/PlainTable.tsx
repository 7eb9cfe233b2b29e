import {
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
} from '@mui/material';
import type {ReactNode} from 'react';
import {useTranslate} from 'react-admin';

export interface PlainColumn<Row> {
  label: string;
  align?: 'right';
  render: (row: Row) => ReactNode;
}

interface PlainTableProps<Row> {
  label: string;
  /** The first column holds the rows' headers. */
  columns: PlainColumn<Row>[];
  rows: Row[];
}

/** Rows held in memory, with no sorting or paging. */
export function PlainTable<Row>({label, columns, rows}: PlainTableProps<Row>) {
  const translate = useTranslate();
  return (
    <TableContainer tabIndex={0}>
      <Table
        size="small"
        aria-label={translate(label)}
        sx={{'tbody tr': {height: 44}}}
      >
        <TableHead>
          <TableRow>
            {columns.map(column => (
              <TableCell key={column.label} align={column.align}>
                {translate(column.label)}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row, rowIndex) => (
            <TableRow key={rowIndex}>
              {columns.map((column, columnIndex) => (
                <TableCell
                  key={column.label}
                  align={column.align}
                  data-label={translate(column.label)}
                  {...(columnIndex === 0 && {component: 'th', scope: 'row'})}
                >
                  {column.render(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
