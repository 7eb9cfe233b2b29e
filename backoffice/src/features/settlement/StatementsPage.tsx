import PrintOutlined from '@mui/icons-material/PrintOutlined';
import {Button, GlobalStyles, ThemeProvider} from '@mui/material';
import {useTranslate} from 'react-admin';
import {useSearchParams} from 'react-router-dom';
import {Page} from '../../components/Page';
import {EmptyState, QueryState} from '../../components/QueryState';
import {lightTheme} from '../../theme/themes';
import {
  SETTLEMENT_PATH,
  useFiscalYearParam,
  useSettlementQuery,
} from './settlementApi';
import {Statement} from './Statement';

const PRINT_STYLES = {
  '@page': {size: 'A4', margin: '18mm'},
  '@media print': {
    'html, html body': {background: 'none', colorScheme: 'light'},
    'body *:not(#statements, #statements *, :has(#statements))': {
      display: 'none',
    },
    'body *:has(#statements)': {display: 'block', minHeight: 0, padding: 0},
  },
};

export function StatementsPage() {
  const translate = useTranslate();
  const fiscalYear = useFiscalYearParam();
  const query = useSettlementQuery();
  const [searchParams] = useSearchParams();
  const schoolId = searchParams.get('schoolId');
  const lines = (query.data?.lines ?? []).filter(
    line => schoolId === null || line.schoolId === schoolId,
  );
  return (
    <Page
      title={translate('settlement.statement.title', {fiscalYear})}
      description="settlement.statement.description"
      backPath={`${SETTLEMENT_PATH}/${fiscalYear}`}
      actions={
        <Button
          variant="contained"
          startIcon={<PrintOutlined />}
          disabled={lines.length === 0}
          onClick={() => window.print()}
        >
          {translate('settlement.statement.print')}
        </Button>
      }
    >
      <GlobalStyles styles={PRINT_STYLES} />
      <QueryState query={query}>
        {settlement =>
          lines.length === 0 ? (
            <EmptyState message="settlement.statement.empty" />
          ) : (
            // Statements are printed on white paper, whatever the console's theme.
            <ThemeProvider theme={lightTheme}>
              <div id="statements">
                {lines.map(line => (
                  <Statement
                    key={line.schoolId}
                    settlement={settlement}
                    line={line}
                  />
                ))}
              </div>
            </ThemeProvider>
          )
        }
      </QueryState>
    </Page>
  );
}
