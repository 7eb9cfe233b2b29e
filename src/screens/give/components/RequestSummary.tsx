import {calculateTickets} from '@michikusa/core/rules/tickets';
import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {PageIntro} from '../../../components/layout/PageIntro';
import type {SpendingRequest} from '../../../store/pendingRequests';
import {DetailRow} from './DetailRow';

export function RequestSummary({request}: {request: SpendingRequest}) {
  const {t} = useTranslation();
  return (
    <>
      <PageIntro
        icon={request.kind === 'donation' ? Heart : Gift}
        hue="violet"
        title={t(`give.request.${request.kind}.question`)}
        message={t(`give.request.${request.kind}.caution`)}
      />
      {request.kind === 'donation' ? (
        <Card>
          <DetailRow
            label={t('give.details.recipient')}
            value={request.schoolName ?? t('give.schools.unnamed')}
          />
          <DetailRow
            label={t('give.amount.label')}
            value={t('common.pointCount', {count: request.body.points})}
          />
          <DetailRow
            label={t('give.details.ticketsToIssue')}
            value={t('common.ticketCount', {
              count: calculateTickets(request.body.points),
            })}
          />
        </Card>
      ) : (
        <Card>
          <DetailRow
            label={t('give.details.reward')}
            value={request.rewardTitle}
          />
          <DetailRow
            label={t('give.entry.label')}
            value={t('common.ticketCount', {count: request.body.tickets})}
          />
        </Card>
      )}
    </>
  );
}
