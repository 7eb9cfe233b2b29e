import {MAX_SEARCH_LENGTH} from '@michikusa/core/contract/staff/lists';
import {TextInput} from 'react-admin';

export function SearchFilter({label = 'ra.action.search'}: {label?: string}) {
  return (
    <TextInput
      source="q"
      type="search"
      label={label}
      slotProps={{htmlInput: {maxLength: MAX_SEARCH_LENGTH}}}
    />
  );
}
