import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Chart from 'iconsax-react-nativejs/dist/esm/Chart';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {QueryView} from '../../components/feedback/QueryView';
import {MainHeader} from '../../components/layout/MainHeader';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAccount} from '../../utils/hooks/profile/useAccount';
import {ProfileCard} from './components/ProfileCard';
import {TermsUpdateCard} from './components/TermsUpdateCard';

export function MeScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const accountQuery = useAccount();
  return (
    <Screen hue="sky" header={<MainHeader title={t('settings.me.title')} />}>
      <QueryView query={accountQuery}>
        {account => (
          <>
            <ProfileCard account={account} />
            <TermsUpdateCard account={account} />
          </>
        )}
      </QueryView>
      <Card className="gap-4">
        <ListRow
          icon={Chart}
          hue="lime"
          title={t('settings.me.steps')}
          subtitle={t('settings.me.stepsHint')}
          onPress={() => navigate('StepHistory')}
        />
        <ListRow
          icon={Activity}
          hue="sky"
          title={t('settings.me.weight')}
          subtitle={t('settings.me.weightHint')}
          onPress={() => navigate('Weight')}
        />
        <ListRow
          icon={Heart}
          hue="violet"
          title={t('settings.me.giving')}
          subtitle={t('settings.me.givingHint')}
          onPress={() => navigate('MyGiving')}
        />
      </Card>
      <Card className="gap-4">
        <ListRow
          icon={ClipboardText}
          hue="yellow"
          title={t('settings.me.surveys')}
          onPress={() => navigate('Surveys')}
        />
        <ListRow
          icon={People}
          hue="orange"
          title={t('settings.share.title')}
          onPress={() => navigate('ShareApp')}
        />
        <ListRow
          icon={Setting2}
          hue="green"
          title={t('settings.title')}
          onPress={() => navigate('Settings')}
        />
      </Card>
    </Screen>
  );
}
