import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {Deferred} from '../../components/layout/Deferred';
import {MainHeader} from '../../components/layout/MainHeader';
import {Screen} from '../../components/layout/Screen';
import {useHome} from '../../utils/hooks/home/useHome';
import {useSyncedRefresh} from '../../utils/hooks/sync/useSyncedRefresh';
import {PrizeBanner} from '../draws/components/PrizeBanner';
import {SurveyInvitation} from '../surveys/components/SurveyInvitation';
import {ActiveWalkCard} from '../walk/components/ActiveWalkCard';
import {HomeWalkShelves} from '../walk/components/HomeWalkShelves';
import {HomeFigures} from './components/HomeFigures';

export function HomeScreen() {
  const {t} = useTranslation();
  const homeQuery = useHome();
  const refreshHome = useSyncedRefresh();

  return (
    <Screen
      hue="lime"
      header={<MainHeader title={t('common.appName')} />}
      onRefresh={refreshHome}
    >
      <PrizeBanner />
      <ActiveWalkCard />
      <QueryView query={homeQuery}>
        {home => <HomeFigures home={home} />}
      </QueryView>
      <Deferred>
        <SurveyInvitation />
        <HomeWalkShelves />
      </Deferred>
    </Screen>
  );
}
