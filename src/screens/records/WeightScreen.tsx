import Add from 'iconsax-react-nativejs/dist/esm/Add';
import WeightMeter from 'iconsax-react-nativejs/dist/esm/WeightMeter';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {Figure} from '../../components/Figure';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {ListScreen} from '../../components/layout/ListScreen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {LoggedWeight} from '../../utils/helpers/weightLog';
import {useDateFormat} from '../../utils/hooks/common/useDateFormat';
import {useSyncedRefresh} from '../../utils/hooks/sync/useSyncedRefresh';
import {useWeightLog} from '../../utils/hooks/weight/useWeightLog';
import {FigureRow} from './components/FigureRow';
import {PendingTag} from './components/PendingTag';
import {RefusedRecords} from './components/RefusedRecords';
import {WeightTrendCard} from './components/WeightTrendCard';

function LatestWeightCard({entry}: {entry: LoggedWeight}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const weightFigure = {
    label: t('records.weight.latest', {date: formatDay(entry.date)}),
    value: entry.weightKg.toFixed(1),
    unit: t('records.weight.unit'),
  };
  const bmiFigures =
    entry.bmi === null
      ? []
      : [{label: t('records.weight.bmi'), value: entry.bmi.toFixed(1)}];
  return (
    <Card>
      <FigureRow figures={[weightFigure, ...bmiFigures]} />
      {entry.isPending && <PendingTag />}
    </Card>
  );
}

function WeightRow({entry}: {entry: LoggedWeight}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useDateFormat();
  const bmi = entry.bmi?.toFixed(1);
  return (
    <Card>
      <ListRow
        title={formatDate(entry.date)}
        subtitle={bmi && `${t('records.weight.bmi')} ${bmi}`}
        trailing={
          <View className="gap-1">
            <Figure
              variant="heading"
              value={entry.weightKg.toFixed(1)}
              unit={t('records.weight.unit')}
            />
            {entry.isPending && <PendingTag />}
          </View>
        }
        onPress={() => navigation.navigate('WeightEntry', {date: entry.date})}
      />
    </Card>
  );
}

function renderWeightRow(entry: LoggedWeight) {
  return <WeightRow entry={entry} />;
}

export function WeightScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {query, entries} = useWeightLog();
  const refreshRecords = useSyncedRefresh();
  const [latestEntry] = entries;

  return (
    <ListScreen
      hue="sky"
      header={<InnerHeader title={t('records.weight.title')} />}
      items={entries}
      getItemKey={entry => entry.date}
      renderItem={renderWeightRow}
      initialRowCount={2}
      rowsPerBatch={1}
      onRefresh={refreshRecords}
      footer={
        <PillButton
          icon={Add}
          label={t('records.weight.add')}
          onPress={() => navigation.navigate('WeightEntry')}
        />
      }
    >
      <RefusedRecords />
      <QueryView
        query={query}
        emptyState={{
          isEmpty: () => !latestEntry,
          icon: WeightMeter,
          hue: 'sky',
          title: t('records.weight.empty.title'),
          message: t('records.weight.empty.message'),
        }}
      />
      {latestEntry && (
        <>
          <LatestWeightCard entry={latestEntry} />
          <WeightTrendCard entries={entries} />
          <Section title={t('records.weight.listTitle')} />
        </>
      )}
    </ListScreen>
  );
}
