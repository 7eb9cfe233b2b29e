import {calculateTickets} from '@michikusa/core/rules/tickets';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {Figure} from '../../../components/Figure';
import type {SpendingRequest} from '../../../store/pendingRequests';
import {formatInteger} from '../../../utils/helpers/numbers';
import {DetailRow} from './DetailRow';

/** The amount comes first, so that it is in view above the pinned buttons even with large text. */
export function RequestSummary({request}: {request: SpendingRequest}) {
  const {t} = useTranslation();
  const isDonation = request.kind === 'donation';
  const count = isDonation ? request.body.points : request.body.tickets;
  const targetName = isDonation
    ? (request.schoolName ?? t('give.schools.unnamed'))
    : request.rewardTitle;
  return (
    <>
      <AppText variant="heading" role="heading" className="text-center">
        {t(`give.request.${request.kind}.question`)}
      </AppText>
      <Card>
        <Glow hue="violet" />
        <Figure
          variant="display"
          className="py-2 text-center"
          value={formatInteger(count)}
          unit={t(
            isDonation ? 'give.units.points' : 'give.units.namedTickets',
            {count},
          )}
        />
        <DetailRow
          label={t(
            isDonation ? 'give.details.recipient' : 'give.details.reward',
          )}
          value={targetName}
        />
        {isDonation && (
          <DetailRow
            label={t('give.details.ticketsToIssue')}
            value={t('common.ticketCount', {count: calculateTickets(count)})}
          />
        )}
      </Card>
      <AppText tone="secondary" className="text-center">
        {t(`give.request.${request.kind}.caution`)}
      </AppText>
    </>
  );
}
