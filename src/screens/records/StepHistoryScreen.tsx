import type {IsoDate} from '@michikusa/core/rules/calendar';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {TopTabs} from '../../components/TopTabs';
import {
  BAR_UNITS,
  getHistoryPage,
  type BarUnit,
} from '../../utils/helpers/historyPages';
import {useToday} from '../../utils/hooks/common/useToday';
import {useStepHistory} from '../../utils/hooks/stepHistory/useStepHistory';
import {useSyncedRefresh} from '../../utils/hooks/sync/useSyncedRefresh';
import {GoalSheet} from './components/GoalSheet';
import {HistoryFigures} from './components/HistoryFigures';
import {HistoryPager} from './components/HistoryPager';

export function StepHistoryScreen() {
  const {t} = useTranslation();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [page, setPage] = useState(() => getHistoryPage('day', today));
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const historyQuery = useStepHistory(page);
  const refreshRecords = useSyncedRefresh();

  function openPage(unit: BarUnit, date: IsoDate) {
    setPage(getHistoryPage(unit, date < today ? date : today));
    scrollRef.current?.scrollTo({y: 0, animated: false});
  }

  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('records.steps.title')} />}
      scrollRef={scrollRef}
      onRefresh={refreshRecords}
      footer={
        <PillButton
          icon={Flag}
          label={t('records.goal.change')}
          isDisabled={!historyQuery.data}
          onPress={() => setIsEditingGoal(true)}
        />
      }
    >
      <TopTabs
        tabs={BAR_UNITS.map(value => ({
          value,
          label: t(`records.steps.units.${value}`),
        }))}
        selectedValue={page.unit}
        onSelect={unit => openPage(unit, today)}
      />
      <HistoryPager
        page={page}
        earliestDate={historyQuery.data?.earliestDate}
        onChange={date => openPage(page.unit, date)}
      />
      <QueryView query={historyQuery}>
        {history => (
          <HistoryFigures history={history} page={page} onOpenPage={openPage} />
        )}
      </QueryView>
      {isEditingGoal && historyQuery.data && (
        <GoalSheet
          dailyGoal={historyQuery.data.dailyGoal}
          onClose={() => setIsEditingGoal(false)}
        />
      )}
    </Screen>
  );
}
