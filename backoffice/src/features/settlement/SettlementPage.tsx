import TuneOutlined from '@mui/icons-material/TuneOutlined';
import {Button, Tab, Tabs} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {lazy, Suspense} from 'react';
import {useTranslate} from 'react-admin';
import {Link, Navigate} from 'react-router-dom';
import {Page} from '../../components/Page';
import {LoadingState, QueryState} from '../../components/QueryState';
import {ReconciliationStatus} from '../reconciliation/ReconciliationStatus';
import {SchoolLines} from './SchoolLines';
import {
  SETTLEMENT_PATH,
  useFiscalYearParam,
  useSettlementQuery,
  yearsQuery,
} from './settlementApi';
import {SettlementTotals} from './SettlementTotals';
import {StatusCard} from './StatusCard';

// Keeps the chart library out of the console's first download.
const ForecastCard = lazy(() => import('./ForecastCard'));

/** Opens the latest year that awaits approval, or else the current one. */
export function SettlementRedirect() {
  return (
    <Page title="settlement.title" description="settlement.description">
      <QueryState query={useQuery(yearsQuery)}>
        {({years}) => {
          const year =
            years.find(
              ({status}) => status === 'ready' || status === 'closing',
            ) ?? years.find(({status}) => status !== 'upcoming');
          return (
            <Navigate replace to={`${SETTLEMENT_PATH}/${year?.fiscalYear}`} />
          );
        }}
      </QueryState>
    </Page>
  );
}

function YearTabs() {
  const translate = useTranslate();
  const selectedYear = useFiscalYearParam();
  const years = useQuery(yearsQuery).data?.years ?? [];
  const isListed = years.some(year => year.fiscalYear === selectedYear);
  return (
    <Tabs
      value={isListed && selectedYear}

      aria-label={translate('settlement.years')}
    >
      {years.map(({fiscalYear}) => (
        <Tab
          key={fiscalYear}
          component={Link}
          to={`${SETTLEMENT_PATH}/${fiscalYear}`}
          value={fiscalYear}
          label={translate('settlement.fiscalYear', {fiscalYear})}
        />
      ))}
    </Tabs>
  );
}

export function SettlementPage() {
  const translate = useTranslate();
  return (
    <Page
      title="settlement.title"
      description="settlement.description"
      actions={
        <Button
          component={Link}
          to="plan"
          variant="outlined"
          startIcon={<TuneOutlined />}
        >
          {translate('settlement.plan.open')}
        </Button>
      }
    >
      <YearTabs />
      <QueryState query={useSettlementQuery()}>
        {settlement => (
          <>
            {settlement.status === 'ready' && <ReconciliationStatus />}
            <StatusCard settlement={settlement} />
            <SettlementTotals settlement={settlement} />
            {settlement.status === 'open' && (
              <Suspense fallback={<LoadingState />}>
                <ForecastCard />
              </Suspense>
            )}
            <SchoolLines settlement={settlement} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
