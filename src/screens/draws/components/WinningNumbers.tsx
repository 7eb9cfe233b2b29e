import {
  MAX_LISTED_WINNERS,
  type DrawSummary,
} from '@michikusa/core/contract/draws';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/layout/Section';
import {Tag} from '../../../components/Tag';

interface WinningNumbersProps {
  summary: DrawSummary;
  ownEntryNumber?: number;
}

export function WinningNumbers({summary, ownEntryNumber}: WinningNumbersProps) {
  const {t} = useTranslation();
  const {winners, winnerCount} = summary;

  function getLabelKey({position, isForfeited}: (typeof winners)[number]) {
    if (isForfeited) {
      return 'draws.record.forfeitedNumber';
    }
    return position > winnerCount
      ? 'draws.record.alternateNumber'
      : 'give.entries.number';
  }

  return (
    <Section title={t('draws.record.winners')}>
      <Card>
        <View className="flex-row flex-wrap gap-2">
          {winners.map(winner => (
            <Tag
              key={winner.entryNumber}
              hue={winner.isForfeited ? undefined : 'violet'}
              label={t(getLabelKey(winner), {number: winner.entryNumber})}
            />
          ))}
          {winners.length === 0 && (
            <AppText className="shrink">{t('draws.record.noWinners')}</AppText>
          )}
        </View>
        {ownEntryNumber !== undefined && (
          <AppText variant="strong">
            {t('draws.record.ownNumber', {number: ownEntryNumber})}
          </AppText>
        )}
        {winners.length === MAX_LISTED_WINNERS && (
          <AppText tone="secondary">
            {t('draws.record.truncated', {limit: MAX_LISTED_WINNERS})}
          </AppText>
        )}
        <AppText variant="caption" tone="secondary">
          {t('draws.record.alternatesNote')}
        </AppText>
      </Card>
    </Section>
  );
}
