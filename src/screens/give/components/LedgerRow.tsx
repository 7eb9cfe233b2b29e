import type {LedgerEntry} from '@michikusa/core/contract/points';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/cards/ListRow';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {LEDGER_KIND_STYLES} from '../ledgerKinds';

interface LedgerRowProps {
  entry: LedgerEntry;
  hasDate?: boolean;
}

export const LedgerRow = memo(function LedgerRow({
  entry,
  hasDate = false,
}: LedgerRowProps) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const {kind, label, amount, date} = entry;
  const direction = amount > 0 ? 'credit' : 'debit';
  const points = Math.abs(amount);

  function getDetail(): string | null {
    if (kind === 'steps') {
      return t('give.ledger.threshold', {steps: Number(label)});
    }
    return kind === 'donation' ? (label ?? t('give.schools.unnamed')) : label;
  }

  const subtitleLines = [getDetail(), hasDate && formatDay(date)].filter(
    Boolean,
  );
  return (
    <View accessible>
      <ListRow
        {...LEDGER_KIND_STYLES[kind]}
        title={t(`give.ledger.kinds.${kind}`)}
        subtitle={subtitleLines.join('\n') || undefined}
        trailing={
          <AppText variant="strong" tone={amount > 0 ? 'green' : 'red'}>
            {t(`give.ledger.${direction}`, {points})}
          </AppText>
        }
      />
    </View>
  );
});
