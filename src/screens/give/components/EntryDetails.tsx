import type {Hue} from '@michikusa/core/brand/palette';
import type {EntryResult, Reward} from '@michikusa/core/contract/rewards';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Tag} from '../../../components/Tag';
import {DetailRow} from './DetailRow';

const RESULT_HUES: Record<EntryResult, Hue | undefined> = {
  pending: 'sky',
  won: 'green',
  lost: undefined,
  refunded: 'orange',
};

export function EntryDetails({entry}: {entry: NonNullable<Reward['entry']>}) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      <Tag
        hue={RESULT_HUES[entry.result]}
        label={t(`give.entries.results.${entry.result}`)}
      />
      <DetailRow
        label={t('give.details.entryNumber')}
        value={t('give.entries.number', {number: entry.entryNumber})}
      />
      <DetailRow
        label={t('give.details.ticketsEntered')}
        value={t('common.ticketCount', {count: entry.tickets})}
      />
    </View>
  );
}
