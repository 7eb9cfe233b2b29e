import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
} from '@michikusa/core/contract/staff/lists';
import {TableContainer} from '@mui/material';
import type {ReactNode} from 'react';
import {DataTable, Pagination, useListContext} from 'react-admin';
import {retryFailedQueries} from '../api/queryClient';
import {EmptyState, ErrorAlert, LoadingState} from '../components/QueryState';

interface PagedTableProps {
  emptyMessage: string;
  children: ReactNode;
}

/** The rows, states and pagination of the enclosing `PagedList`. */
export function PagedTable({emptyMessage, children}: PagedTableProps) {
  const {data, error, filterValues} = useListContext();
  if (error) {
    return <ErrorAlert error={error} onRetry={retryFailedQueries} />;
  }
  if (!data) {
    return <LoadingState />;
  }
  if (data.length === 0) {
    const isFiltered = Object.keys(filterValues).length > 0;
    return (
      <EmptyState message={isFiltered ? 'common.noMatches' : emptyMessage} />
    );
  }
  return (
    <>
      <TableContainer>
        <DataTable bulkActionButtons={false} rowClick={false} size="medium">
          {children}
        </DataTable>
      </TableContainer>
      <Pagination rowsPerPageOptions={[DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE]} />
    </>
  );
}
