import type {City} from '@michikusa/core/contract/city';
import type {Profile} from '@michikusa/core/contract/profile';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {InvalidFieldsNote} from '../../../components/form/InvalidFieldsNote';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {useProfileForm} from '../../../utils/hooks/profile/useProfileForm';
import {useProfileSave} from '../../../utils/hooks/profile/useProfileSave';
import {ProfileFields} from '../../onboarding/components/ProfileFields';

export function ProfileEditor({profile, city}: {profile: Profile; city: City}) {
  const {t} = useTranslation();
  const profileSave = useProfileSave();
  const {control, handleSubmit, formState, reset, getValues} =
    useProfileForm(profile);

  const submitProfile = handleSubmit(fields =>
    profileSave.mutate(
      {...fields, termsVersion: profile.termsVersion},
      {
        onSuccess() {
          reset(getValues());
          announceSuccess(t('settings.profile.saved'));
        },
      },
    ),
  );

  const footer = (
    <>
      <InvalidFieldsNote errors={formState.errors} />
      <ErrorBanner error={profileSave.error} />
      <PillButton
        label={t('common.save')}
        isBusy={profileSave.isPending}
        isDisabled={!formState.isDirty}
        onPress={submitProfile}
      />
    </>
  );

  return (
    <Screen
      hue="sky"
      header={<InnerHeader title={t('settings.profile.title')} />}
      footer={footer}
    >
      <ProfileFields control={control} city={city} />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
