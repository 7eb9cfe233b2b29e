import {
  MAX_WALKER_MATCHES,
  type WalkerMatches,
  type WalkerSummary,
} from '@michikusa/core/contract/staff/helpDesk';
import {Alert, Stack} from '@mui/material';
import {useTranslate} from 'react-admin';
import {PlainTable, type PlainColumn} from '../../../components/PlainTable';
import {EmptyState} from '../../../components/QueryState';
import {useFormatters} from '../../../i18n/useFormatters';
import {WalkerLink, WalkerStatus} from '../walkerLabels';

export function WalkerMatchTable({items, hasMore}: WalkerMatches) {
  const translate = useTranslate();
  const {formatDate} = useFormatters();
  if (items.length === 0) {
    return <EmptyState message="helpDesk.search.empty" />;
  }
  const columns: PlainColumn<WalkerSummary>[] = [
    {label: 'helpDesk.walker', render: walker => <WalkerLink {...walker} />},
    {label: 'helpDesk.account.birthYear', render: walker => walker.birthYear},
    {label: 'helpDesk.account.area', render: walker => walker.areaName},
    {
      label: 'helpDesk.account.createdAt',
      render: walker => formatDate(walker.createdAt),
    },
    {
      label: 'helpDesk.status.label',
      render: walker => <WalkerStatus walker={walker} />,
    },
  ];
  return (
    <Stack gap={1}>
      {hasMore && (
        <Alert severity="info">
          {translate('helpDesk.search.hasMore', {limit: MAX_WALKER_MATCHES})}
        </Alert>
      )}
      <PlainTable
        label="helpDesk.search.results"
        columns={columns}
        rows={items}
      />
    </Stack>
  );
}
