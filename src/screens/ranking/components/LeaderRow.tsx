import type {RankingEntry} from '@michikusa/core/contract/rankings';
import {useTranslation} from 'react-i18next';
import {RankRow} from './RankRow';

interface LeaderRowProps {
  entry: RankingEntry;
  onPress?: () => void;
}

export function LeaderRow({entry, onPress}: LeaderRowProps) {
  const {t} = useTranslation();
  const {steps, isOwn, groupTotals} = entry;
  return (
    <RankRow
      entry={entry}
      stepsText={t(groupTotals ? 'ranking.average' : 'common.stepCount', {
        count: steps,
      })}
      notes={[
        isOwn && t(groupTotals ? 'ranking.joined' : 'ranking.you'),
        groupTotals &&
          t('ranking.groupTotals', {
            count: groupTotals.walkerCount,
            steps: groupTotals.steps,
          }),
      ]}
      isStacked={groupTotals !== undefined}
      onPress={onPress}
    />
  );
}
