import {
  calculatePointsToNextTicket,
  calculateTickets,
  POINTS_PER_TICKET,
} from '@michikusa/core/rules/tickets';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/feedback/Banner';

/** The tickets that a donation of `points` would give; the rule itself while `points` is undefined. */
export function TicketPreview({points}: {points: number | undefined}) {
  const {t} = useTranslation();
  if (points === undefined) {
    return (
      <Banner
        hue="violet"
        icon={Ticket}
        title={t('give.amount.ruleTitle')}
        message={t('give.ticketRule', {points: POINTS_PER_TICKET})}
      />
    );
  }
  const tickets = calculateTickets(points);
  const count = calculatePointsToNextTicket(points);
  return (
    <View aria-live="polite">
      <Banner
        hue={tickets === 0 ? 'orange' : 'lime'}
        icon={tickets === 0 ? Danger : Ticket}
        title={
          tickets === 0
            ? t('give.amount.zeroTickets')
            : t('give.amount.tickets', {count: tickets})
        }
        message={t(
          tickets === 0
            ? 'give.amount.toFirstTicket'
            : 'give.amount.toNextTicket',
          {count},
        )}
      />
    </View>
  );
}
