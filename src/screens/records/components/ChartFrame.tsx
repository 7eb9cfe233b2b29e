import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {FONT_FAMILIES} from '../../../constants/fonts';
import type {Theme} from '../../../constants/theme';
import {formatInteger} from '../../../utils/helpers/numbers';
import {useTheme} from '../../../utils/hooks/common/useTheme';

export const CHART_SECTION_COUNT = 4;
const PLOT_HEIGHT = 168;
const AXIS_FONT_SIZE = 12;
const AXIS_CHARACTER_WIDTH = 8;
const AXIS_LABEL_PADDING = 10;

interface ValueAxis {
  minValue: number;
  /** The difference between two rules. */
  stepValue: number;
}

function buildAxisProps(
  theme: Theme,
  frameWidth: number,
  {minValue, stepValue}: ValueAxis,
) {
  const labels = Array.from(
    {length: CHART_SECTION_COUNT + 1},
    (_value, index) => formatInteger(minValue + index * stepValue),
  );
  const labelWidth =
    Math.max(...labels.map(label => label.length)) * AXIS_CHARACTER_WIDTH +
    AXIS_LABEL_PADDING;
  return {
    width: frameWidth - labelWidth,
    height: PLOT_HEIGHT,
    noOfSections: CHART_SECTION_COUNT,
    maxValue: stepValue * CHART_SECTION_COUNT,
    yAxisOffset: minValue,
    yAxisLabelTexts: labels,
    yAxisLabelWidth: labelWidth,
    yAxisThickness: 0,
    yAxisTextStyle: {
      color: theme.tones.secondary,
      fontFamily: FONT_FAMILIES.regular,
      fontSize: AXIS_FONT_SIZE,
    },
    allowFontScaling: false,
    xAxisColor: theme.stroke,
    rulesColor: theme.subtle,
    rulesType: 'solid',
    endSpacing: 0,
    disableScroll: true,
  };
}
export type AxisProps = ReturnType<typeof buildAxisProps>;

interface ChartFrameProps extends ValueAxis {
  /** The chart's text equivalent. */
  accessibilityLabel: string;
  renderChart: (axisProps: AxisProps) => ReactNode;
}

/** Measures the available width, and hands a chart its size and its value axis. */
export function ChartFrame({
  accessibilityLabel,
  renderChart,
  ...valueAxis
}: ChartFrameProps) {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="figure"
      aria-label={accessibilityLabel}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      className="min-h-[208px]"
    >
      {/* TalkBack would stop on each of the library's unlabelled bars. */}
      <View importantForAccessibility="no-hide-descendants">
        {width > 0 && renderChart(buildAxisProps(theme, width, valueAxis))}
      </View>
    </View>
  );
}
