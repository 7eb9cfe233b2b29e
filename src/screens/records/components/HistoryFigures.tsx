import type {StepHistory} from '@michikusa/core/contract/stepHistory';
import {summarizeActivity} from '@michikusa/core/rules/body';
import type {IsoDate} from '@michikusa/core/rules/calendar';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {StatusTile, TileGrid} from '../../../components/cards/StatusTile';
import {StateMessage} from '../../../components/feedback/StateMessage';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  mergeLocalSteps,
  summarizePeriod,
  type PeriodSummary,
} from '../../../utils/helpers/historyDays';
import type {BarUnit, HistoryPage} from '../../../utils/helpers/historyPages';
import {formatInteger, formatKilometers} from '../../../utils/helpers/numbers';
import {useLocalSteps} from '../../../utils/hooks/sync/useLocalSteps';
import {DaySheet} from './DaySheet';
import {FigureRow} from './FigureRow';
import {PeriodList} from './PeriodList';
import {StepChart} from './StepChart';

interface HistoryFiguresProps {
  history: StepHistory;
  page: HistoryPage;
  onOpenPage: (unit: BarUnit, date: IsoDate) => void;
}

export function HistoryFigures({
  history,
  page,
  onOpenPage,
}: HistoryFiguresProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const days = mergeLocalSteps(history.days, useLocalSteps());
  const summary = summarizePeriod(days, page);
  const {distanceM, kcal} = summarizeActivity(summary.totalSteps, history);

  function selectPeriod({lastDate}: PeriodSummary) {
    if (page.unit === 'day') {
      setSelectedDate(lastDate);
    } else {
      onOpenPage(page.unit === 'month' ? 'week' : 'day', lastDate);
    }
  }

  if (!summary.hasRecords) {
    return (
      <StateMessage
        icon={Chart}
        hue="sky"
        title={t('records.steps.empty.title')}
        message={t('records.steps.empty.message')}
      >
        <PillButton
          variant="outline"
          label={t('records.sync.open')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </StateMessage>
    );
  }

  const periodProps = {
    unit: page.unit,
    periods: page.periods.map(period => summarizePeriod(days, period)),
    dailyGoal: history.dailyGoal,
    onSelect: selectPeriod,
  };
  return (
    <>
      <Card>
        <FigureRow
          figures={(['averageSteps', 'totalSteps'] as const).map(name => ({
            label: t(`records.steps.${name}`),
            value: formatInteger(summary[name]),
            unit: t('common.units.steps'),
          }))}
        />
        <StepChart {...periodProps} />
      </Card>
      <TileGrid>
        <StatusTile
          icon={Routing}
          hue="sky"
          label={t('records.steps.distance')}
          value={formatKilometers(distanceM)}
          unit={t('common.units.km')}
        />
        <StatusTile
          icon={Flash}
          hue="orange"
          label={t('records.steps.kcal')}
          value={formatInteger(kcal)}
          unit={t('common.units.kcal')}
        />
      </TileGrid>
      <PeriodList {...periodProps} />
      {selectedDate !== null && (
        <DaySheet
          date={selectedDate}
          day={days.find(day => day.date === selectedDate)}
          history={history}
          onClose={() => setSelectedDate(null)}
        />
      )}
    </>
  );
}
