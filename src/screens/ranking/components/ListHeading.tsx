import type {RankedPeriod} from '@michikusa/core/contract/rankings';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Section} from '../../../components/layout/Section';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';

interface ListHeadingProps {
  title: string;
  period: RankedPeriod;
}

export function ListHeading({title, period}: ListHeadingProps) {
  const {t} = useTranslation();
  const {formatDay, formatDateTime} = useDateFormat();
  return (
    <View>
      <Section title={title} />
      <AppText variant="caption" tone="secondary">
        {t('ranking.periodDates', {
          firstDate: formatDay(period.firstDate),
          lastDate: formatDay(period.lastDate),
        })}
      </AppText>
      {period.computedAt !== null && (
        <AppText variant="caption" tone="secondary">
          {t('ranking.computedAt', {time: formatDateTime(period.computedAt)})}
        </AppText>
      )}
    </View>
  );
}
