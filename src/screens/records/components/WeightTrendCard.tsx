import {addDays} from '@michikusa/core/rules/calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {TopTabs} from '../../../components/TopTabs';
import {
  formatWeightDifference,
  type LoggedWeight,
} from '../../../utils/helpers/weightLog';
import {useToday} from '../../../utils/hooks/common/useToday';
import {ValueRow} from './ValueRow';
import {WeightChart} from './WeightChart';

const DAY_COUNTS = ['30', '90'] as const;

/** `entries` are newest first. */
export function WeightTrendCard({entries}: {entries: LoggedWeight[]}) {
  const {t} = useTranslation();
  const today = useToday();
  const [dayCount, setDayCount] = useState<(typeof DAY_COUNTS)[number]>('30');
  const firstDate = addDays(today, 1 - Number(dayCount));
  const chartEntries = entries
    .filter(({date}) => date >= firstDate && date <= today)
    .reverse();
  const [oldest, ...laterEntries] = chartEntries;
  const newest = laterEntries.pop();

  return (
    <Card>
      <TopTabs
        tabs={DAY_COUNTS.map(value => ({
          value,
          label: t('records.weight.period', {dayCount: value}),
        }))}
        selectedValue={dayCount}
        onSelect={setDayCount}
      />
      {oldest ? (
        <WeightChart
          entries={chartEntries}
          firstDate={firstDate}
          lastDate={today}
        />
      ) : (
        <AppText tone="secondary" className="py-8 text-center">
          {t('records.weight.emptyPeriod')}
        </AppText>
      )}
      {oldest && newest && (
        <ValueRow
          label={t('records.weight.difference')}
          value={t('records.weight.value', {
            weight: formatWeightDifference(newest.weightKg - oldest.weightKg),
          })}
        />
      )}
    </Card>
  );
}
