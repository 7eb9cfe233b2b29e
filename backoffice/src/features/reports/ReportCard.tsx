import type {
  ReportRow,
  ReportTable,
} from '@michikusa/core/contract/staff/reports';
import {MIN_CELL_PEOPLE} from '@michikusa/core/rules/suppression';
import BarChart from '@mui/icons-material/BarChart';
import TableRowsOutlined from '@mui/icons-material/TableRowsOutlined';
import {Button, Stack, Typography} from '@mui/material';
import {lazy, Suspense, useState, type ReactNode} from 'react';
import {useTranslate} from 'react-admin';
import {PlainTable, type PlainColumn} from '../../components/PlainTable';
import {EmptyState, LoadingState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import type {ChartStyle} from './ReportChart';
import {useFigureFormatter} from './useFigureFormatter';

// Keeps recharts out of the bundle that every other page loads.
const ReportChart = lazy(() => import('./ReportChart'));

function FigureTable({title, table}: {title: string; table: ReportTable}) {
  const formatFigure = useFigureFormatter();
  const valueColumns = table.valueHeaders.map(
    (label, index): PlainColumn<ReportRow> => ({
      label,
      align: 'right',
      render: row => formatFigure(row.values[index]),
    }),
  );
  return (
    <PlainTable
      label={title}
      rows={table.rows}
      columns={[
        {label: table.labelHeader, render: row => row.label},
        ...valueColumns,
      ]}
    />
  );
}

interface ReportCardProps {
  title: string;
  description?: string;
  table: ReportTable;
  chartStyle: ChartStyle;
  downloadButton?: ReactNode;
}

export function ReportCard({
  title,
  description,
  table,
  chartStyle,
  downloadButton,
}: ReportCardProps) {
  const translate = useTranslate();
  const [isTableShown, setIsTableShown] = useState(false);
  if (table.rows.length === 0) {
    return (
      <SectionCard title={title} description={description}>
        <EmptyState message="reports.empty" />
      </SectionCard>
    );
  }
  const shownRows = isTableShown
    ? table.rows
    : table.rows.slice(0, chartStyle.maxRowCount);
  return (
    <SectionCard title={title} description={description}>
      {isTableShown ? (
        <FigureTable title={title} table={table} />
      ) : (
        <Suspense fallback={<LoadingState />}>
          <ReportChart
            title={title}
            table={{...table, rows: shownRows}}
            {...chartStyle}
          />
        </Suspense>
      )}
      <Typography
        component="div"
        variant="caption"
        color="textSecondary"
        mt={1}
      >
        {shownRows.length < table.rows.length && (
          <div>
            {translate('reports.truncatedNote', {
              shownCount: shownRows.length,
              rowCount: table.rows.length,
            })}
          </div>
        )}
        {shownRows.some(row => row.values.includes(null)) && (
          <div>{translate('reports.hiddenNote', {limit: MIN_CELL_PEOPLE})}</div>
        )}
      </Typography>
      <Stack
        direction="row"
        justifyContent="end"
        flexWrap="wrap"
        gap={1}
        mt={1.5}
      >
        <Button
          startIcon={isTableShown ? <BarChart /> : <TableRowsOutlined />}
          onClick={() => setIsTableShown(!isTableShown)}
        >
          {translate(isTableShown ? 'reports.showChart' : 'reports.showTable')}
        </Button>
        {downloadButton}
      </Stack>
    </SectionCard>
  );
}
