import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import {Card} from '@mui/material';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslate} from 'react-admin';
import {useHasRole} from '../../auth/session';
import {Page} from '../../components/Page';
import {EmptyState, QueryState} from '../../components/QueryState';
import {useFormatters} from '../../i18n/useFormatters';
import {useLanguage} from '../../i18n/useLanguage';
import {DrawReminders} from '../draws/DrawReminders';
import {ReconciliationStatus} from '../reconciliation/ReconciliationStatus';
import {DashboardReports} from './DashboardReports';
import {RecomputeButton} from './RecomputeButton';
import {reportApi} from './reportApi';
import {ReportSelect} from './ReportSelect';

export function DashboardPage() {
  const translate = useTranslate();
  const language = useLanguage();
  const {formatDateTime, formatMonth} = useFormatters();
  const canRecompute = useHasRole(reportRoutes.recomputeReports.access);
  const [month, setMonth] = useState<string>();
  const query = useQuery({
    queryKey: ['reports', month, language],
    queryFn: () => reportApi.getDashboard({query: {month, language}}),
    placeholderData: keepPreviousData,
  });
  const dashboard = query.data?.dashboard;
  const actions = (
    <>
      {dashboard && (
        <ReportSelect
          label="reports.month"
          value={month ?? dashboard.month}
          choices={dashboard.availableMonths.map(id => ({
            id,
            title: formatMonth(id),
          }))}
          onChange={setMonth}
        />
      )}
      {canRecompute && <RecomputeButton />}
    </>
  );
  return (
    <Page
      title="reports.title"
      description={
        dashboard
          ? translate('reports.computedAt', {
              time: formatDateTime(dashboard.computedAt),
            })
          : undefined
      }
      actions={actions}
    >
      <DrawReminders />
      {!query.isError && <ReconciliationStatus />}
      <QueryState query={query}>
        {() =>
          dashboard ? (
            <DashboardReports dashboard={dashboard} />
          ) : (
            <Card>
              <EmptyState message="reports.notComputed" />
            </Card>
          )
        }
      </QueryState>
    </Page>
  );
}
