import {useTranslation} from 'react-i18next';
import {QueryView} from '../../components/feedback/QueryView';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useCity} from '../../utils/hooks/city/useCity';
import {useAccount} from '../../utils/hooks/profile/useAccount';
import {ProfileEditor} from './components/ProfileEditor';

export function ProfileEditScreen() {
  const {t} = useTranslation();
  const accountQuery = useAccount();
  const cityQuery = useCity();
  const profile = accountQuery.data?.profile;
  if (profile && cityQuery.data) {
    return (
      <ProfileEditor profile={profile} city={cityQuery.data}>
        <QueryView query={accountQuery} />
      </ProfileEditor>
    );
  }
  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('settings.profile.title')} />}
    >
      <QueryView<unknown> query={profile ? cityQuery : accountQuery} />
    </Screen>
  );
}
