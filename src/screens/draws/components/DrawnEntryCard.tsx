import type {DrawResult} from '@michikusa/core/contract/draws';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/cards/Card';
import {CoverImage} from '../../../components/CoverImage';
import {DetailRow} from '../../give/components/DetailRow';

export function DrawnEntryCard({result}: {result: DrawResult}) {
  const {t} = useTranslation();
  const {position, entrantCount} = result;
  return (
    <Card>
      <CoverImage imageUrl={result.imageUrl} icon={Gift} hue="violet" />
      <AppText variant="heading" role="heading">
        {result.title}
      </AppText>
      <DetailRow
        label={t('give.details.entryNumber')}
        value={t('give.entries.number', {number: result.entryNumber})}
      />
      <DetailRow
        label={t('give.details.ticketsEntered')}
        value={t('common.ticketCount', {count: result.tickets})}
      />
      <DetailRow
        label={t('draws.record.winnerCount')}
        value={t('draws.personCount', {count: result.winnerCount})}
      />
      {position !== null && (
        <DetailRow
          label={t('draws.result.positionLabel')}
          value={t('draws.result.position', {position, entrantCount})}
        />
      )}
    </Card>
  );
}
