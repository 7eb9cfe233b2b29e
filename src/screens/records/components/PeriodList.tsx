import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Section} from '../../../components/layout/Section';
import {Tag} from '../../../components/Tag';
import type {PeriodSummary} from '../../../utils/helpers/historyDays';
import {useToday} from '../../../utils/hooks/common/useToday';
import {usePeriodLabels} from '../../../utils/hooks/stepHistory/usePeriodLabels';
import {PendingTag} from './PendingTag';
import type {StepPeriodsProps} from './StepChart';

/** The chart as text, newest first, with a full-size target for each bar. */
export function PeriodList({
  unit,
  periods,
  dailyGoal,
  onSelect,
}: StepPeriodsProps) {
  const {t} = useTranslation();
  const today = useToday();
  const {formatPeriod} = usePeriodLabels(unit);
  const isDaily = unit === 'day';
  const startedPeriods = periods.filter(period => period.firstDate <= today);

  function renderTotal(period: PeriodSummary) {
    if (!period.hasRecords) {
      return <AppText tone="secondary">{t('records.steps.noRecord')}</AppText>;
    }
    return (
      <View className="items-end gap-1">
        <AppText variant="strong">
          {t('common.stepCount', {count: period.totalSteps})}
        </AppText>
        <View className="max-w-full gap-1">
          {period.isPending && <PendingTag />}
          {isDaily && period.isCorrected && (
            <Tag hue="orange" label={t('records.steps.corrected')} />
          )}
          {isDaily && period.totalSteps >= dailyGoal && (
            <Tag hue="green" icon={Flag} label={t('home.goalReached')} />
          )}
        </View>
      </View>
    );
  }

  return (
    <Section title={t(`records.steps.listTitles.${unit}`)}>
      <Card>
        {startedPeriods.reverse().map(period => (
          <ListRow
            key={period.firstDate}
            title={formatPeriod(period)}
            subtitle={
              !isDaily && period.hasRecords
                ? t('records.steps.rowAverage', {steps: period.averageSteps})
                : undefined
            }
            trailing={renderTotal(period)}
            onPress={() => onSelect(period)}
          />
        ))}
      </Card>
    </Section>
  );
}
