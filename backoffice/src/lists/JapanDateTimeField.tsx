import {useFieldValue} from 'react-admin';
import {useFormatters} from '../i18n/useFormatters';

export function JapanDateTimeField({source}: {source: string}) {
  const {formatDateTime} = useFormatters();
  const timestamp: string | null = useFieldValue({source});
  return timestamp ? (
    <time dateTime={timestamp}>{formatDateTime(timestamp)}</time>
  ) : null;
}
