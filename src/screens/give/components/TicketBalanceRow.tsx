import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../../components/cards/ListRow';
import {Figure} from '../../../components/Figure';
import {formatInteger} from '../../../utils/helpers/numbers';

export function TicketBalanceRow({tickets}: {tickets: number}) {
  const {t} = useTranslation();
  return (
    <ListRow
      icon={Ticket}
      hue="orange"
      title={t('give.wallet.tickets')}
      trailing={
        <Figure
          testID="ticket-balance"
          value={formatInteger(tickets)}
          unit={t('give.units.tickets', {count: tickets})}
        />
      }
    />
  );
}
