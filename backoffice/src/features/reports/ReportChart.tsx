import type {Hue} from '@michikusa/core/brand/palette';
import type {
  ReportRow,
  ReportTable,
} from '@michikusa/core/contract/staff/reports';
import {Box, useTheme} from '@mui/material';
import {useTranslate} from 'react-admin';
import {
  Area,
  Bar,
  CartesianGrid,
  ComposedChart,
  LabelList,
  Legend,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import {useFigureFormatter} from './useFigureFormatter';

const CHART_HEIGHT = 240;
const LEGEND_HEIGHT = 32;
const BAR_THICKNESS = 18;
const ROW_GAP = 14;
const MAX_LABEL_LENGTH = 16;
const DEFAULT_ROOT_FONT_SIZE = 16;

export interface ChartStyle {
  shape: 'columns' | 'line' | 'rows';
  /** One for each value column to draw. Further columns appear only in the table. */
  hues: Hue[];
  /** For a long table sorted by size. Further rows appear only in the table. */
  maxRowCount?: number;
}

interface ReportChartProps extends ChartStyle {
  title: string;
  table: ReportTable;
}

function truncateLabel(label: string): string {
  const characters = [...label];
  return characters.length > MAX_LABEL_LENGTH
    ? `${characters.slice(0, MAX_LABEL_LENGTH - 1).join('')}…`
    : label;
}

/** Recharts lays out in pixels, so the browser's text size is applied here. */
function getTextScale(): number {
  const {fontSize} = getComputedStyle(document.documentElement);
  return parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

export default function ReportChart({
  title,
  table,
  shape,
  hues,
}: ReportChartProps) {
  const translate = useTranslate();
  const {palette} = useTheme();
  const hasRows = shape === 'rows';
  const hasLegend = hues.length > 1;
  const formatFigure = useFigureFormatter();
  const textScale = getTextScale();
  const fontSize = 12 * textScale;
  const textStyle = {fill: palette.text.secondary, fontSize};
  const axisProps = {tick: textStyle, tickLine: false, axisLine: false};
  const plotHeight = hasRows
    ? table.rows.length * (hues.length * BAR_THICKNESS + ROW_GAP) + ROW_GAP
    : CHART_HEIGHT;

  function formatBarLabel(figure: number | null = null): string {
    if (hasRows) {
      return formatFigure(figure);
    }
    return figure === null ? translate('reports.hiddenMark') : '';
  }

  function renderSeries(hue: Hue, index: number) {
    const color = palette.fills[hue];
    const seriesProps = {
      name: table.valueHeaders[index],
      fill: color,
      isAnimationActive: false,
    };
    return shape === 'line' ? (
      <Area
        key={hue}
        {...seriesProps}
        dataKey={(row: ReportRow) => row.values[index]}
        stroke={color}
        strokeWidth={3}
        fillOpacity={0.15}
        dot={{fillOpacity: 1, r: 2}}
      />
    ) : (
      // A hidden figure is drawn at the minimum length, because only a bar can carry a label.
      <Bar
        key={hue}
        {...seriesProps}
        dataKey={(row: ReportRow) => row.values[index] ?? 0}
        minPointSize={1}
        maxBarSize={hasRows ? BAR_THICKNESS * textScale : 28}
        radius={6}
      >
        <LabelList
          {...textStyle}
          position={hasRows ? 'right' : 'top'}
          valueAccessor={(_entry, rowIndex) =>
            formatBarLabel(table.rows[rowIndex]?.values[index])
          }
        />
      </Bar>
    );
  }

  return (
    <Box role="img" aria-label={translate('reports.chartLabel', {title})}>
      <ComposedChart
        responsive
        accessibilityLayer={false}
        width="100%"
        height={(plotHeight + (hasLegend ? LEGEND_HEIGHT : 0)) * textScale}
        data={table.rows}
        layout={hasRows ? 'vertical' : 'horizontal'}
        margin={{top: 8 * textScale, right: (hasRows ? 80 : 32) * textScale}}
        barGap={2}
      >
        {hasRows ? (
          <>
            <XAxis
              hide
              type="number"
              domain={[0, (dataMax: number) => Math.max(dataMax, 1)]}
            />
            <YAxis
              {...axisProps}
              type="category"
              dataKey="label"
              width="auto"
              interval={0}
              tickFormatter={truncateLabel}
            />
          </>
        ) : (
          <>
            <CartesianGrid vertical={false} stroke={palette.divider} />
            <XAxis
              {...axisProps}
              dataKey="label"
              interval="equidistantPreserveEnd"
              minTickGap={12}
            />
            <YAxis
              {...axisProps}
              width="auto"
              allowDecimals={false}
              tickFormatter={figure => formatFigure(figure)}
            />
          </>
        )}
        <Tooltip
          isAnimationActive={false}
          formatter={(_value, name, {payload}) =>
            formatFigure(
              payload.values[table.valueHeaders.indexOf(String(name))],
            )
          }
          cursor={{stroke: palette.divider}}
          itemStyle={{color: palette.text.primary}}
          contentStyle={{
            background: palette.background.paper,
            borderColor: palette.divider,
            borderRadius: 16,
            fontSize: '0.875rem',
          }}
        />
        {hasLegend && (
          <Legend
            iconType="circle"
            iconSize={10}
            itemSorter={null}
            labelStyle={{color: palette.text.secondary, fontSize}}
          />
        )}
        {hues.map(renderSeries)}
      </ComposedChart>
    </Box>
  );
}
