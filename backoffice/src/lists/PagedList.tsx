import {DEFAULT_PAGE_SIZE} from '@michikusa/core/contract/staff/lists';
import {ListBase, type ListBaseProps} from 'react-admin';

// `PagedTable` shows the error with a retry button, so react-admin's notification is turned off.
const QUERY_OPTIONS = {onError: () => undefined};

/** Fetches the rows of the `PagedTable` inside it. */
export function PagedList(props: ListBaseProps) {
  return (
    <ListBase
      perPage={DEFAULT_PAGE_SIZE}
      // Search text can be personal data, so it is kept out of local storage.
      storeKey={false}
      queryOptions={QUERY_OPTIONS}
      {...props}
    />
  );
}
