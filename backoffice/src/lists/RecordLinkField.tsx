import {Link} from '@mui/material';
import {
  useCreatePath,
  useFieldValue,
  useRecordContext,
  useResourceContext,
} from 'react-admin';
import {Link as RouterLink} from 'react-router-dom';

interface RecordLinkFieldProps {
  source: string;
  page?: 'edit' | 'show';
}

/** Opens a row's record. A link is reachable by keyboard, which a clickable row is not. */
export function RecordLinkField({source, page = 'edit'}: RecordLinkFieldProps) {
  const createPath = useCreatePath();
  const resource = useResourceContext();
  const record = useRecordContext();
  const text: string = useFieldValue({source});
  return (
    <Link
      component={RouterLink}
      to={createPath({resource, id: record?.id, type: page})}
      fontWeight="bold"
    >
      {text}
    </Link>
  );
}
