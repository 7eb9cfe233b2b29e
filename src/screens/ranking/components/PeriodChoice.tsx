import {
  RANKING_PERIODS,
  type RankingPeriod,
} from '@michikusa/core/rules/rankings';
import {useTranslation} from 'react-i18next';
import {ChoiceGroup} from '../../../components/form/ChoiceGroup';

interface PeriodChoiceProps {
  period: RankingPeriod;
  onSelect: (period: RankingPeriod) => void;
}

export function PeriodChoice({period, onSelect}: PeriodChoiceProps) {
  const {t} = useTranslation();
  return (
    <ChoiceGroup
      isCompact
      accessibilityLabel={t('ranking.period')}
      choices={RANKING_PERIODS.map(value => ({
        value,
        label: t(`ranking.periods.${value}`),
      }))}
      selectedValue={period}
      onSelect={onSelect}
    />
  );
}
