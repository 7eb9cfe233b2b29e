import LampOn from 'iconsax-react-nativejs/dist/esm/LampOn';
import Lovely from 'iconsax-react-nativejs/dist/esm/Lovely';
import RepeatCircle from 'iconsax-react-nativejs/dist/esm/RepeatCircle';
import Teacher from 'iconsax-react-nativejs/dist/esm/Teacher';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {MainHeader} from '../../components/layout/MainHeader';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {refreshQueries} from '../../runtime/queryClient';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';
import {SchoolShelf} from '../impact/components/SchoolShelf';
import {PendingRequestBanner} from './components/PendingRequestBanner';
import {RecentLedger} from './components/RecentLedger';
import {RewardShelf} from './components/RewardShelf';
import {TicketCard} from './components/TicketCard';
import {WalletCard} from './components/WalletCard';

export function GiveScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {queryClient} = useRuntime();
  const summaryQuery = usePointSummary();

  return (
    <Screen
      hue="violet"
      header={<MainHeader title={t('give.title')} />}
      onRefresh={() => refreshQueries(queryClient)}
    >
      <PendingRequestBanner />
      <QueryView query={summaryQuery}>
        {summary => (
          <>
            <WalletCard summary={summary} />
            <TicketCard tickets={summary.tickets} />
            <RewardShelf />
            <SchoolShelf />
            <RecentLedger />
          </>
        )}
      </QueryView>
      <Card>
        <ListRow
          icon={LampOn}
          hue="lime"
          title={t('give.earning.title')}
          onPress={() => navigation.navigate('EarningGuide')}
        />
        <ListRow
          icon={Teacher}
          hue="violet"
          title={t('impact.schools.title')}
          subtitle={t('impact.schools.hint')}
          onPress={() => navigation.navigate('Schools')}
        />
        <ListRow
          icon={Lovely}
          hue="red"
          title={t('give.menu.myGiving')}
          subtitle={t('give.menu.myGivingHint')}
          onPress={() => navigation.navigate('MyGiving')}
        />
        <ListRow
          icon={RepeatCircle}
          hue="sky"
          title={t('give.menu.standingDonation')}
          subtitle={t('give.menu.standingDonationHint')}
          onPress={() => navigation.navigate('StandingDonation')}
        />
      </Card>
    </Screen>
  );
}
