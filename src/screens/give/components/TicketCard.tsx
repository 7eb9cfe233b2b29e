import Gift from 'iconsax-react-nativejs/dist/esm/Gift';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {ListRow} from '../../../components/cards/ListRow';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {TicketBalanceRow} from './TicketBalanceRow';

export function TicketCard({tickets}: {tickets: number}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Card>
      <TicketBalanceRow tickets={tickets} />
      <ListRow
        icon={Gift}
        hue="violet"
        title={t('give.rewards.browse')}
        onPress={() => navigation.navigate('Rewards')}
      />
      <ListRow
        icon={ReceiptText}
        hue="green"
        title={t('give.entries.title')}
        onPress={() => navigation.navigate('MyEntries')}
      />
    </Card>
  );
}
