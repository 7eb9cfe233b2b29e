import type {StandingDonation} from '@michikusa/core/contract/impact';
import {calculateTickets} from '@michikusa/core/rules/tickets';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useTranslation} from 'react-i18next';
import {Glow} from '../../../components/art/Glow';
import {Card} from '../../../components/cards/Card';
import {Banner} from '../../../components/feedback/Banner';
import {Tag} from '../../../components/Tag';
import {useDateFormat} from '../../../utils/hooks/common/useDateFormat';
import {usePointSummary} from '../../../utils/hooks/points/usePointSummary';
import {DetailRow} from '../../give/components/DetailRow';
import {SchoolRow} from '../../give/components/SchoolRow';

export function StandingDonationStatus({
  school,
}: Pick<StandingDonation, 'school'>) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const summary = usePointSummary().data;
  return (
    <Card>
      <Glow hue="green" />
      <Tag hue="green" icon={TickCircle} label={t('impact.standing.enabled')} />
      <SchoolRow school={school?.isActive ? school : null} />
      {school?.isActive === false && (
        <Banner
          hue="orange"
          message={t('impact.standing.schoolClosed', {school: school.name})}
        />
      )}
      {summary && (
        <>
          <DetailRow
            label={t('impact.standing.nextDate')}
            value={formatDate(summary.expiresOn)}
          />
          <DetailRow
            label={t('give.wallet.balance')}
            value={t('common.pointCount', {count: summary.balance})}
          />
          <DetailRow
            label={t('impact.standing.tickets')}
            value={t('common.ticketCount', {
              count: calculateTickets(summary.balance),
            })}
          />
        </>
      )}
    </Card>
  );
}
