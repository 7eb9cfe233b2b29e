import {DEFAULT_PAGE_SIZE} from '@michikusa/core/contract/staff/lists';
import {normalizeSearchText} from '@michikusa/core/rules/typedText';
import {
  Stack,
  Table,
  TableBody,
  TableContainer,
  TableHead,
  TablePagination,
  TextField,
} from '@mui/material';
import {useState, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {EmptyState} from './QueryState';

interface SearchableTableProps<Row> {
  rows: Row[];
  /** Receives the rows that match the search, on every page. */
  renderHeader: (matchingRows: Row[]) => ReactNode;
  renderRow: (row: Row, index: number) => ReactNode;
}

/** Rows held in memory. A search by name and page buttons appear when they fill more than one page. */
export function SearchableTable<Row extends {name: string}>({
  rows,
  renderHeader,
  renderRow,
}: SearchableTableProps<Row>) {
  const translate = useTranslate();
  const [searchText, setSearchText] = useState('');
  const [pageIndex, setPageIndex] = useState(0);
  const normalizedSearchText = normalizeSearchText(searchText);
  const matchingRows = rows.filter(row =>
    normalizeSearchText(row.name).includes(normalizedSearchText),
  );
  const firstIndex = pageIndex * DEFAULT_PAGE_SIZE;

  return (
    <Stack gap={1}>
      {rows.length > DEFAULT_PAGE_SIZE && (
        <TextField
          type="search"
          label={translate('common.searchByName')}
          value={searchText}
          onChange={event => {
            setSearchText(event.target.value);
            setPageIndex(0);
          }}
          sx={{maxWidth: 360}}
        />
      )}
      <TableContainer tabIndex={0}>
        <Table size="small" sx={{minWidth: 640, 'tbody tr': {height: 52}}}>
          <TableHead>{renderHeader(matchingRows)}</TableHead>
          <TableBody>
            {matchingRows
              .slice(firstIndex, firstIndex + DEFAULT_PAGE_SIZE)
              .map(renderRow)}
          </TableBody>
        </Table>
      </TableContainer>
      {matchingRows.length === 0 && <EmptyState message="common.noMatches" />}
      {matchingRows.length > DEFAULT_PAGE_SIZE && (
        <TablePagination
          component="div"
          count={matchingRows.length}
          page={pageIndex}
          rowsPerPage={DEFAULT_PAGE_SIZE}
          rowsPerPageOptions={[]}
          onPageChange={(_event, index) => setPageIndex(index)}
          labelDisplayedRows={range => translate('common.rowRange', range)}
          getItemAriaLabel={direction =>
            translate(`ra.navigation.${direction}`)
          }
        />
      )}
    </Stack>
  );
}
