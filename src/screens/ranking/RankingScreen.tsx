import {
  RANKING_SCOPES,
  type NameReport,
  type RankingEntry,
  type RankingScope,
} from '@michikusa/core/contract/rankings';
import type {RankingPeriod} from '@michikusa/core/rules/rankings';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {Deferred} from '../../components/layout/Deferred';
import {ListScreen} from '../../components/layout/ListScreen';
import {MainHeader} from '../../components/layout/MainHeader';
import {Sheet} from '../../components/sheets/Sheet';
import {TopTabs} from '../../components/TopTabs';
import {refreshQueries} from '../../runtime/queryClient';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useRanking} from '../../utils/hooks/rankings/useRanking';
import {LeaderRow} from './components/LeaderRow';
import {NameReportAction} from './components/NameReportAction';
import {PeriodChoice} from './components/PeriodChoice';
import {RankingSummary} from './components/RankingSummary';

export function RankingScreen() {
  const {t} = useTranslation();
  const {queryClient} = useRuntime();
  const [scope, setScope] = useState<RankingScope>('overall');
  const [period, setPeriod] = useState<RankingPeriod>('week');
  const [selection, setSelection] = useState<{
    name: string;
    report: NameReport;
  } | null>(null);
  const query = useRanking({scope, period});
  const closeSheet = () => setSelection(null);

  const renderEntry = useCallback(
    (entry: RankingEntry) => {
      const {id, name, isOwn} = entry;
      const subject = scope === 'group' ? 'group' : 'walker';
      const isOwnNickname = isOwn && subject === 'walker';
      // Staff name the companies themselves.
      const isReportable =
        id !== null && name !== null && !isOwnNickname && scope !== 'company';
      return (
        <LeaderRow
          entry={entry}
          onPress={
            isReportable
              ? () => setSelection({name, report: {subject, id}})
              : undefined
          }
        />
      );
    },
    [scope],
  );

  return (
    <>
      <ListScreen
        hue="yellow"
        header={<MainHeader title={t('ranking.title')} />}
        items={query.data?.entries}
        // Rows have no state, so another scope or period updates them instead of mounting new ones.
        getItemKey={(_entry, index) => String(index)}
        renderItem={renderEntry}
        onRefresh={() => refreshQueries(queryClient)}
      >
        <TopTabs
          tabs={RANKING_SCOPES.map(value => ({
            value,
            label: t(`ranking.scopes.${value}`),
          }))}
          selectedValue={scope}
          onSelect={setScope}
        />
        <PeriodChoice period={period} onSelect={setPeriod} />
        <QueryView query={query}>
          {ranking => (
            <Deferred>
              <RankingSummary scope={scope} ranking={ranking} />
            </Deferred>
          )}
        </QueryView>
      </ListScreen>
      {selection && (
        <Sheet isOpen title={selection.name} onClose={closeSheet}>
          <NameReportAction report={selection.report} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
