import {MAX_DAILY_STEPS} from '@michikusa/core/rules/steps';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import type {QueuedRecord} from '../../../store/syncQueue';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {ValueRow} from './ValueRow';

const MAX_LISTED_RECORDS = 10;

/** The newest records, each with its refusal if it has one, and a count of the rest. */
export function QueuedRecordList({records}: {records: QueuedRecord[]}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const listedRecords = [...records]
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
    .slice(0, MAX_LISTED_RECORDS);
  const remainingCount = records.length - listedRecords.length;

  function describeRecord(record: QueuedRecord): string {
    if (record.kind === 'steps') {
      return t('common.stepCount', {count: record.steps});
    }
    return record.weightKg === null
      ? t('records.queue.weightDeletion')
      : t('records.queue.weight', {weight: record.weightKg.toFixed(1)});
  }

  return (
    <View className="gap-3">
      {listedRecords.map(record => (
        <View key={record.id}>
          <ValueRow
            label={formatDay(record.date)}
            value={describeRecord(record)}
          />
          {record.refusal && (
            <AppText variant="caption">
              {t(`records.refused.${record.refusal}`, {max: MAX_DAILY_STEPS})}
            </AppText>
          )}
        </View>
      ))}
      {remainingCount > 0 && (
        <AppText tone="secondary">
          {t('records.queue.remaining', {remainingCount})}
        </AppText>
      )}
    </View>
  );
}
