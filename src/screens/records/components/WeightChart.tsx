import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import type {DateRange} from '@michikusa/core/contract/stepHistory';
import {addDays, countDaysBetween} from '@michikusa/core/rules/calendar';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';
import {AppText} from '../../../components/AppText';
import type {LoggedWeight} from '../../../utils/helpers/weightLog';
import {useTheme} from '../../../utils/hooks/common/useTheme';
import {usePeriodLabels} from '../../../utils/hooks/stepHistory/usePeriodLabels';
import {CHART_SECTION_COUNT, ChartFrame, type AxisProps} from './ChartFrame';

const AXIS_MARGIN_KG = 0.5;
const PLOT_INSET = 8;
const MAX_POINT_RADIUS = 4;

interface WeightChartProps extends DateRange {
  /** Oldest first, at least one. */
  entries: LoggedWeight[];
}

export function WeightChart({entries, firstDate, lastDate}: WeightChartProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {formatShortDate} = usePeriodLabels('day');
  const weights = entries.map(entry => entry.weightKg);
  const lowestKg = Math.min(...weights);
  const highestKg = Math.max(...weights);
  const axisMinKg = Math.floor(lowestKg - AXIS_MARGIN_KG);
  const daySpan = countDaysBetween(firstDate, lastDate);
  const middleDate = addDays(firstDate, Math.round(daySpan / 2));

  function renderChart(axisProps: AxisProps) {
    const dayWidth = (axisProps.width - 2 * PLOT_INSET) / daySpan;
    return (
      <>
        <LineChart
          {...axisProps}
          data={entries.map(({date, weightKg}) => ({
            x: countDaysBetween(firstDate, date),
            value: weightKg,
            // The library would label each point with its x value.
            labelComponent: () => null,
          }))}
          // The library otherwise runs five unused animations in a row, for four seconds.
          animationDuration={0}
          xOffset={0}
          xScale={dayWidth}
          initialSpacing={PLOT_INSET}
          spacing={2 * PLOT_INSET}
          color={HUE_RAMPS.sky[500]}
          thickness={3}
          dataPointsColor={tones.sky}
          dataPointsRadius={Math.min(dayWidth, MAX_POINT_RADIUS)}
          xAxisLabelsHeight={PLOT_INSET}
        />
        <View
          className="flex-row justify-between"
          style={{marginLeft: axisProps.yAxisLabelWidth}}
        >
          {[firstDate, middleDate, lastDate].map(date => (
            <AppText key={date} variant="micro" tone="secondary">
              {formatShortDate(date)}
            </AppText>
          ))}
        </View>
      </>
    );
  }

  return (
    <ChartFrame
      accessibilityLabel={t('records.weight.chartLabel', {
        entryCount: entries.length,
        lowest: lowestKg.toFixed(1),
        highest: highestKg.toFixed(1),
      })}
      minValue={axisMinKg}
      stepValue={Math.ceil(
        (highestKg + AXIS_MARGIN_KG - axisMinKg) / CHART_SECTION_COUNT,
      )}
      renderChart={renderChart}
    />
  );
}
