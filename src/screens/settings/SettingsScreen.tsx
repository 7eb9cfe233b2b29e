import {formatContact} from '@michikusa/core/rules/formatContact';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import User from 'iconsax-react-nativejs/dist/esm/User';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/cards/ListRow';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {useAccount} from '../../utils/hooks/profile/useAccount';
import {LegalLinks} from '../legal/LegalLinks';
import {GoalSheet} from '../records/components/GoalSheet';
import {AccountSettings} from './components/AccountSettings';
import {PhoneSettings} from './components/PhoneSettings';

export function SettingsScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {deviceSystem} = useRuntime();
  const account = useAccount().data;
  const dailyGoal = account?.profile?.dailyGoal;
  const [isEditingGoal, setIsEditingGoal] = useState(false);

  return (
    <Screen hue="sky" header={<InnerHeader title={t('settings.title')} />}>
      <Section title={t('settings.sections.account')}>
        <Card>
          <ListRow
            icon={User}
            hue="sky"
            title={t('settings.profile.title')}
            subtitle={account && formatContact(account.contact)}
            onPress={() => navigate('ProfileEdit')}
          />
          <ListRow
            icon={Flag}
            hue="lime"
            title={t('settings.goal')}
            subtitle={
              dailyGoal ? t('common.stepCount', {count: dailyGoal}) : undefined
            }
            onPress={() => setIsEditingGoal(true)}
          />
          <ListRow
            icon={Heart}
            hue="violet"
            title={t('settings.standingDonation')}
            onPress={() => navigate('StandingDonation')}
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.phone')}>
        <PhoneSettings />
      </Section>
      <Section title={t('settings.sections.about')}>
        <Card>
          <ListRow
            icon={MessageQuestion}
            hue="green"
            title={t('settings.help.title')}
            onPress={() => navigate('Help')}
          />
          <LegalLinks />
          <ListRow
            icon={InfoCircle}
            hue="yellow"
            title={t('settings.licenses')}
            onPress={() => navigate('Licenses')}
          />
        </Card>
      </Section>
      <Section title={t('settings.sections.data')}>
        <AccountSettings />
      </Section>
      <AppText variant="caption" tone="secondary" className="text-center">
        {t('settings.version', {version: deviceSystem.appVersion})}
      </AppText>
      {isEditingGoal && (
        <GoalSheet
          dailyGoal={dailyGoal}
          onClose={() => setIsEditingGoal(false)}
        />
      )}
    </Screen>
  );
}
