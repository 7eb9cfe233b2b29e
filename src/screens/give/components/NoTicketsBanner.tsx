import {POINTS_PER_TICKET} from '@michikusa/core/rules/tickets';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useBalance} from '../../../utils/hooks/points/useBalance';
import {EarningGuideButton} from './EarningGuideButton';

/** Leads to a donation when the balance would give a ticket, and otherwise to the earning guide. */
export function NoTicketsBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const missingPoints = POINTS_PER_TICKET - (useBalance() ?? 0);
  const title = t('give.blocked.noTickets.title');

  if (missingPoints > 0) {
    return (
      <Banner
        title={title}
        message={t('give.blocked.noTickets.missingPoints', {
          count: missingPoints,
          points: POINTS_PER_TICKET,
        })}
      >
        <EarningGuideButton />
      </Banner>
    );
  }
  return (
    <Banner
      title={title}
      message={t('give.ticketRule', {points: POINTS_PER_TICKET})}
    >
      <PillButton
        variant="outline"
        label={t('give.wallet.donate')}
        onPress={() => navigation.navigate('Donate')}
      />
    </Banner>
  );
}
