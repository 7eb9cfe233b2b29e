import type {Prize} from '@michikusa/core/contract/draws';
import {toJapanDate} from '@michikusa/core/rules/calendar';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {SelectableValue} from './SelectableValue';

const MILESTONES = ['claimedAt', 'dispatchedAt'] as const;

export function PrizeProgress({prize}: {prize: Prize}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  return (
    <Card>
      {MILESTONES.map(milestone => {
        const timestamp = prize[milestone];
        return (
          <ListRow
            key={milestone}
            icon={timestamp ? TickCircle : Box}
            hue={timestamp ? 'green' : 'sky'}
            title={t(`draws.progress.${milestone}`)}
            subtitle={
              timestamp
                ? formatDate(toJapanDate(new Date(timestamp)))
                : t('draws.progress.preparing')
            }
          />
        );
      })}
      {prize.trackingNumber !== null && (
        <SelectableValue
          label={t('draws.progress.trackingNumber')}
          value={prize.trackingNumber}
        />
      )}
    </Card>
  );
}
