import {
  staffPrizeRoutes,
  type DrawDetail,
} from '@michikusa/core/contract/staff/draws';
import {Alert, Button} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {useTranslate} from 'react-admin';
import {createSearchParams, Link, useParams} from 'react-router-dom';
import {useHasRole} from '../../auth/session';
import {Columns} from '../../components/Columns';
import {Page} from '../../components/Page';
import {QueryState} from '../../components/QueryState';
import {StatCard} from '../../components/StatCard';
import {useFormatters} from '../../i18n/useFormatters';
import {DrawActions} from './DrawActions';
import {drawApi} from './drawApi';
import {EntrantsCard} from './EntrantsCard';
import {RecordCard} from './RecordCard';

const STATUS_SEVERITIES = {
  open: 'info',
  closed: 'warning',
  drawn: 'success',
  cancelled: 'info',
} as const;

function DrawOverview({draw}: {draw: DrawDetail}) {
  const translate = useTranslate();
  const {formatAmount, formatDateTime} = useFormatters();
  const canSeePrizes = useHasRole(staffPrizeRoutes.list.access);
  const {id, status, summary} = draw;
  const prizeSearch = createSearchParams({
    filter: JSON.stringify({rewardId: id}),
  });
  return (
    <Page
      title={draw.title}
      backPath="/draws"
      actions={
        <>
          <DrawActions draw={draw} />
          {summary && canSeePrizes && (
            <Button
              variant="contained"
              component={Link}
              to={`/prizes?${prizeSearch}`}
            >
              {translate('draws.openPrizes')}
            </Button>
          )}
        </>
      }
    >
      <Alert role="status" severity={STATUS_SEVERITIES[status]}>
        {translate(`draws.guidance.${status}`, {
          time: formatDateTime(summary?.drawnAt ?? draw.drawAt),
        })}
      </Alert>
      <Columns minColumnWidth={160}>
        <StatCard
          label="draws.entrantCount"
          value={formatAmount(draw.entrantCount)}
        />
        <StatCard
          label="draws.tickets"
          value={formatAmount(draw.ticketCount)}
        />
        <StatCard
          label="fields.winnerCount"
          value={formatAmount(draw.winnerCount)}
        />
        {summary && (
          <StatCard
            label="draws.excludedCount"
            value={formatAmount(summary.excludedCount)}
          />
        )}
      </Columns>
      {status !== 'cancelled' && <RecordCard draw={draw} />}
      <EntrantsCard draw={draw} />
    </Page>
  );
}

export function DrawPage() {
  const {id = ''} = useParams();
  const query = useQuery({
    queryKey: ['draws', id],
    queryFn: () => drawApi.get({params: {id}}),
  });
  return query.isSuccess ? (
    <DrawOverview draw={query.data} />
  ) : (
    <Page title="resources.draws.name" backPath="/draws">
      <QueryState query={query}>{() => null}</QueryState>
    </Page>
  );
}
