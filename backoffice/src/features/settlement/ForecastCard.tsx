import type {Forecast} from '@michikusa/core/contract/staff/settlement';
import {Alert, Stack, useTheme} from '@mui/material';
import {useTranslate} from 'react-admin';
import {
  Bar,
  BarChart,
  CartesianGrid,
  ReferenceLine,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import {Columns} from '../../components/Columns';
import {QueryState} from '../../components/QueryState';
import {SectionCard} from '../../components/SectionCard';
import {useLanguage} from '../../i18n/useLanguage';
import {FigureList} from './FigureList';
import {settlementApi, useYearQuery} from './settlementApi';
import {useAmountFormatters} from './useAmountFormatters';

const AMOUNT_NAMES = [
  'donatedYen',
  'committedYen',
  'potentialYen',
  'projectedYen',
  'budgetYen',
] as const;

function ForecastChart({forecast}: {forecast: Forecast}) {
  const translate = useTranslate();
  const {palette} = useTheme();
  const {formatAmount, formatYen} = useAmountFormatters();
  const monthFormat = new Intl.DateTimeFormat(useLanguage(), {
    month: 'short',
    timeZone: 'UTC',
  });
  const textStyle = {fill: palette.text.secondary, fontSize: 12};
  const bars = [
    ...forecast.months.map(({month, yen}) => ({
      label: monthFormat.format(new Date(month)),
      fill: palette.fills.violet,
      yen,
    })),
    {
      label: translate('settlement.forecast.projection'),
      fill: palette.fills.lime,
      yen: forecast.projectedYen,
    },
  ];
  return (
    <BarChart
      responsive
      data={bars}
      width="100%"
      height={250}
      margin={{top: 20, right: 8, left: 8}}
      title={translate('settlement.forecast.chart')}
    >
      <CartesianGrid vertical={false} stroke={palette.divider} />
      <XAxis dataKey="label" tick={textStyle} tickLine={false} />
      <YAxis
        width="auto"
        tick={textStyle}
        tickFormatter={formatAmount}
        allowDecimals={false}
        axisLine={false}
        tickLine={false}
      />
      <Tooltip
        cursor={false}
        formatter={yen => formatYen(Number(yen))}
        contentStyle={{background: palette.background.paper, borderRadius: 12}}
        itemStyle={{color: palette.text.primary}}
      />
      <Bar
        dataKey="yen"
        name={translate('settlement.forecast.chart')}
        radius={[6, 6, 0, 0]}
        maxBarSize={36}
        isAnimationActive={false}
      />
      {forecast.budgetYen !== null && (
        <ReferenceLine
          y={forecast.budgetYen}
          ifOverflow="extendDomain"
          stroke={palette.warning.main}
          strokeDasharray="6 4"
          label={{
            ...textStyle,
            value: translate('settlement.forecast.budgetYen'),
            position: 'insideBottomLeft',
          }}
        />
      )}
    </BarChart>
  );
}

function BudgetComparison({forecast}: {forecast: Forecast}) {
  const translate = useTranslate();
  const {formatYen} = useAmountFormatters();
  if (forecast.budgetYen === null) {
    return null;
  }
  const excessYen = forecast.projectedYen - forecast.budgetYen;
  const difference = formatYen(Math.abs(excessYen));
  return excessYen > 0 ? (
    <Alert severity="warning">
      {translate('settlement.forecast.over', {difference})}
    </Alert>
  ) : (
    <Alert severity="success">
      {translate('settlement.forecast.within', {difference})}
    </Alert>
  );
}

export default function ForecastCard() {
  const {formatYen} = useAmountFormatters();
  const query = useYearQuery('forecast', settlementApi.getForecast);
  return (
    <SectionCard
      title="settlement.forecast.title"
      description="settlement.forecast.description"
    >
      <QueryState query={query}>
        {forecast => (
          <Stack gap={2}>
            <BudgetComparison forecast={forecast} />
            <Columns minColumnWidth={380}>
              <ForecastChart forecast={forecast} />
              <FigureList
                rows={AMOUNT_NAMES.map(name => ({
                  label: `settlement.forecast.${name}`,
                  value: formatYen(forecast[name]),
                }))}
              />
            </Columns>
          </Stack>
        )}
      </QueryState>
    </SectionCard>
  );
}
