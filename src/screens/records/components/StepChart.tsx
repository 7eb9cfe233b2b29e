import {HUE_RAMPS} from '@michikusa/core/brand/palette';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts/dist/BarChart';
import {AppText} from '../../../components/AppText';
import type {PeriodSummary} from '../../../utils/helpers/historyDays';
import type {BarUnit} from '../../../utils/helpers/historyPages';
import {useTheme} from '../../../utils/hooks/common/useTheme';
import {usePeriodLabels} from '../../../utils/hooks/stepHistory/usePeriodLabels';
import {CHART_SECTION_COUNT, ChartFrame, type AxisProps} from './ChartFrame';

const AXIS_ROUNDING_STEPS = 500;
const BAR_WIDTH_RATIO = 0.66;
const BAR_RADIUS = 8;

export interface StepPeriodsProps {
  unit: BarUnit;
  periods: PeriodSummary[];
  dailyGoal: number;
  onSelect: (period: PeriodSummary) => void;
}

/** Week and month bars show the daily average, so that one goal line suits every unit. */
export function StepChart({
  unit,
  periods,
  dailyGoal,
  onSelect,
}: StepPeriodsProps) {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const {formatAxisLabel} = usePeriodLabels(unit);
  const highestSteps = Math.max(...periods.map(period => period.averageSteps));
  const sectionSteps = Math.max(highestSteps, dailyGoal) / CHART_SECTION_COUNT;

  const bars = periods.map(period => ({
    value: period.averageSteps,
    frontColor:
      HUE_RAMPS[period.averageSteps >= dailyGoal ? 'green' : 'sky'][500],
    onPress: () => onSelect(period),
    disablePress: !period.hasRecords,
    labelComponent: () => (
      <AppText variant="micro" tone="secondary" className="-mx-2 text-center">
        {formatAxisLabel(period)}
      </AppText>
    ),
  }));

  function renderChart(axisProps: AxisProps) {
    const slotWidth = axisProps.width / bars.length;
    const spacing = slotWidth * (1 - BAR_WIDTH_RATIO);
    return (
      <BarChart
        {...axisProps}
        data={bars}
        barWidth={slotWidth - spacing}
        spacing={spacing}
        // The library applies this inset twice.
        initialSpacing={spacing / 4}
        barBorderTopLeftRadius={BAR_RADIUS}
        barBorderTopRightRadius={BAR_RADIUS}
        xAxisTextNumberOfLines={2}
        showReferenceLine1
        referenceLine1Position={dailyGoal}
        referenceLine1Config={{
          type: 'dashed',
          color: tones.primary,
          thickness: 2,
          dashWidth: 6,
          dashGap: 4,
        }}
      />
    );
  }

  return (
    <>
      <ChartFrame
        accessibilityLabel={t('records.steps.chartLabel', {
          highestSteps,
          dailyGoal,
        })}
        minValue={0}
        stepValue={
          (Math.floor(sectionSteps / AXIS_ROUNDING_STEPS) + 1) *
          AXIS_ROUNDING_STEPS
        }
        renderChart={renderChart}
      />
      <View>
        <AppText variant="caption" tone="secondary">
          {t('records.steps.goalLegend', {dailyGoal})}
        </AppText>
        {unit !== 'day' && (
          <AppText variant="caption" tone="secondary">
            {t('records.steps.averageLegend')}
          </AppText>
        )}
      </View>
    </>
  );
}
