import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import type {LedgerDay} from '../../../utils/helpers/ledgerDays';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {LedgerRow} from './LedgerRow';

export function LedgerDayCard({day}: {day: LedgerDay}) {
  const {formatDate} = useDateFormat();
  return (
    <Card>
      <AppText variant="label" tone="secondary" role="heading">
        {formatDate(day.date)}
      </AppText>
      {day.entries.map(entry => (
        <LedgerRow key={entry.id} entry={entry} />
      ))}
    </Card>
  );
}
