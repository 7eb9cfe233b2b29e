import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {Section} from '../../../components/layout/Section';
import type {PeriodSummary} from '../../../utils/helpers/historyDays';
import {useToday} from '../../../utils/hooks/common/useToday';
import {usePeriodLabels} from '../../../utils/hooks/stepHistory/usePeriodLabels';
import {PendingTag} from './PendingTag';
import type {StepPeriodsProps} from './StepChart';

const DIVIDER_CLASS = 'border-t border-subtle pt-2 dark:border-subtle-dark';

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
  const startedPeriods = periods.filter(period => period.firstDate <= today);

  function getSubtitle(period: PeriodSummary): string | undefined {
    if (unit !== 'day' && period.hasRecords) {
      return t('records.steps.rowAverage', {steps: period.averageSteps});
    }
    if (period.isCorrected) {
      return t('records.steps.corrected');
    }
    return period.totalSteps >= dailyGoal ? t('home.goalReached') : undefined;
  }

  function renderTotal(period: PeriodSummary) {
    if (!period.hasRecords) {
      return <AppText tone="secondary">{t('records.steps.noRecord')}</AppText>;
    }
    return (
      <View className="items-end gap-1">
        <AppText
          variant="strong"
          tone={period.averageSteps >= dailyGoal ? 'green' : 'primary'}
        >
          {t('common.stepCount', {count: period.totalSteps})}
        </AppText>
        {period.isPending && <PendingTag />}
      </View>
    );
  }

  return (
    <Section title={t(`records.steps.listTitles.${unit}`)}>
      <Card className="gap-2">
        {startedPeriods.reverse().map((period, index) => (
          <View
            key={period.firstDate}
            className={index > 0 ? DIVIDER_CLASS : ''}
          >
            <ListRow
              title={formatPeriod(period)}
              subtitle={getSubtitle(period)}
              trailing={renderTotal(period)}
              onPress={() => onSelect(period)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
