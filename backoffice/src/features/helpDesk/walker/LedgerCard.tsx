import type {LedgerEntry} from '@michikusa/core/contract/points';
import {Box} from '@mui/material';
import {useInfiniteQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {LoadMoreButton} from '../../../components/LoadMoreButton';
import {PlainTable, type PlainColumn} from '../../../components/PlainTable';
import {EmptyState, QueryState} from '../../../components/QueryState';
import {SectionCard} from '../../../components/SectionCard';
import {useFormatters} from '../../../i18n/useFormatters';
import {walkerApi} from '../helpDeskApi';
import {formatPointChange} from './formatPointChange';

function LedgerTable({entries}: {entries: LedgerEntry[]}) {
  const translate = useTranslate();
  const {formatAmount, formatDate, formatDateTime} = useFormatters();
  const columns: PlainColumn<LedgerEntry>[] = [
    {label: 'helpDesk.date', render: entry => formatDate(entry.date)},
    {
      label: 'helpDesk.ledger.kind',
      render: entry => translate(`helpDesk.ledger.kinds.${entry.kind}`),
    },
    {
      label: 'helpDesk.ledger.detail',
      render: ({kind, label}) =>
        kind === 'steps'
          ? translate('helpDesk.ledger.threshold', {
              steps: formatAmount(Number(label)),
            })
          : label,
    },
    {
      label: 'helpDesk.points',
      align: 'right',
      render: ({amount}) => (
        <Box component="b" color={amount > 0 ? 'success.main' : 'error.main'}>
          {formatPointChange(amount)}
        </Box>
      ),
    },
    {
      label: 'helpDesk.ledger.recordedAt',
      render: entry => formatDateTime(entry.createdAt),
    },
  ];
  return entries.length === 0 ? (
    <EmptyState message="helpDesk.ledger.empty" />
  ) : (
    <PlainTable
      label="helpDesk.ledger.title"
      columns={columns}
      rows={entries}
    />
  );
}

export function LedgerCard({walkerId}: {walkerId: string}) {
  const query = useInfiniteQuery({
    queryKey: ['walkers', walkerId, 'ledger'],
    initialPageParam: undefined as number | undefined,
    queryFn: ({pageParam: cursor}) =>
      walkerApi.listLedgerEntries({params: {id: walkerId}, query: {cursor}}),
    getNextPageParam: page => page.nextCursor,
  });
  return (
    <SectionCard title="helpDesk.ledger.title">
      <QueryState query={query}>
        {({pages}) => (
          <LedgerTable entries={pages.flatMap(page => page.entries)} />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </SectionCard>
  );
}
