import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {InvalidFieldsNote} from '../../components/form/InvalidFieldsNote';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCity} from '../../utils/hooks/city/useCity';
import {useProfileForm} from '../../utils/hooks/profile/useProfileForm';
import {AccountSwitch} from './components/AccountSwitch';
import {ProfileFields} from './components/ProfileFields';

export function ProfileSetupScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const cityQuery = useCity();
  const {control, handleSubmit, formState} = useProfileForm();

  const footer = (
    <>
      <InvalidFieldsNote errors={formState.errors} />
      <PillButton
        label={t('common.next')}
        isDisabled={!cityQuery.data}
        onPress={handleSubmit(profile =>
          navigation.navigate('Consent', profile),
        )}
      />
    </>
  );

  return (
    <Screen
      hue="lime"
      header={
        <InnerHeader
          title={t('onboarding.profileTitle')}
          hasBackButton={false}
        />
      }
      footer={footer}
    >
      <AccountSwitch />
      <QueryView query={cityQuery}>
        {city => <ProfileFields control={control} city={city} />}
      </QueryView>
    </Screen>
  );
}
