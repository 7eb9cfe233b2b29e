import {
  REPORT_NAMES,
  reportRoutes,
  type Dashboard,
  type ReportName,
} from '@michikusa/core/contract/staff/reports';
import {getFiscalYear} from '@michikusa/core/rules/calendar';
import {IMPLAUSIBLE_DAILY_STEPS} from '@michikusa/core/rules/review';
import {Box} from '@mui/material';
import {useTranslate} from 'react-admin';
import {Columns} from '../../components/Columns';
import {DownloadButton} from '../../components/DownloadButton';
import {StatCard} from '../../components/StatCard';
import {useFormatters} from '../../i18n/useFormatters';
import {useLanguage} from '../../i18n/useLanguage';
import {ReportCard} from './ReportCard';
import type {ChartStyle} from './ReportChart';
import {useFigureFormatter} from './useFigureFormatter';

type Period = 'latest' | 'month' | 'trend' | 'fiscalYear' | 'allYears';

const TOTALS: {name: keyof Dashboard['totals']; period: Period}[] = [
  {name: 'registeredWalkers', period: 'latest'},
  {name: 'activeWalkers', period: 'month'},
  {name: 'averageSteps', period: 'month'},
  {name: 'donatedPoints', period: 'fiscalYear'},
];

const FULL_WIDTH_REPORT: ReportName = 'donationsBySchool';

const RANKED_STYLE = {
  period: 'fiscalYear',
  shape: 'rows',
  maxRowCount: 8,
} as const;

const REPORT_STYLES: Record<ReportName, ChartStyle & {period: Period}> = {
  signUps: {period: 'trend', shape: 'columns', hues: ['sky']},
  activeWalkers: {period: 'trend', shape: 'line', hues: ['green']},
  retention: {period: 'trend', shape: 'line', hues: ['violet']},
  stepsByMonth: {period: 'trend', shape: 'columns', hues: ['lime']},
  stepsByAgeBand: {period: 'month', shape: 'rows', hues: ['lime']},
  stepsByArea: {period: 'month', shape: 'rows', hues: ['lime']},
  pointsByMonth: {period: 'trend', shape: 'columns', hues: ['lime', 'violet']},
  pointsByYear: {
    period: 'allYears',
    shape: 'rows',
    hues: ['lime', 'violet', 'orange'],
  },
  donationsBySchool: {...RANKED_STYLE, hues: ['violet']},
  courses: {...RANKED_STYLE, hues: ['sky', 'violet']},
  events: {...RANKED_STYLE, hues: ['sky', 'violet']},
};

export function DashboardReports({dashboard}: {dashboard: Dashboard}) {
  const translate = useTranslate();
  const language = useLanguage();
  const formatFigure = useFigureFormatter();
  const {formatMonth} = useFormatters();
  const {month, totals, reports} = dashboard;
  const formatPeriod = (period: Period) =>
    translate(`reports.periods.${period}`, {
      month: formatMonth(month),
      fiscalYear: getFiscalYear(month),
    });
  return (
    <>
      <Columns minColumnWidth={160}>
        {TOTALS.map(({name, period}) => (
          <StatCard
            key={name}
            label={`reports.totals.${name}`}
            value={formatFigure(totals[name])}
            description={formatPeriod(period)}
          />
        ))}
      </Columns>
      <Columns minColumnWidth={440}>
        {REPORT_NAMES.map(name => (
          <Box
            key={name}
            display="grid"
            gridColumn={name === FULL_WIDTH_REPORT ? '1 / -1' : undefined}
          >
            <ReportCard
              title={translate(`values.reportName.${name}`)}
              description={translate(`reports.descriptions.${name}`, {
                period: formatPeriod(REPORT_STYLES[name].period),
                stepLimit: formatFigure(IMPLAUSIBLE_DAILY_STEPS),
              })}
              table={reports[name]}
              chartStyle={REPORT_STYLES[name]}
              downloadButton={
                <DownloadButton
                  label="reports.csv"
                  route={reportRoutes.exportReport}
                  params={{name}}
                  query={{month, language}}
                />
              }
            />
          </Box>
        ))}
      </Columns>
    </>
  );
}
