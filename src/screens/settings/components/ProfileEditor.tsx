import type {City} from '@michikusa/core/contract/city';
import type {Profile} from '@michikusa/core/contract/profile';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../../components/buttons/PillButton';
import {ScreenErrorBanner} from '../../../components/feedback/ScreenErrorBanner';
import {announceSuccess} from '../../../components/feedback/toast';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {InvalidFieldsNote} from '../../../components/form/InvalidFieldsNote';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {useProfileForm} from '../../../utils/hooks/profile/useProfileForm';
import {useProfileSave} from '../../../utils/hooks/profile/useProfileSave';
import {ProfileFields} from '../../onboarding/components/ProfileFields';

interface ProfileEditorProps {
  profile: Profile;
  city: City;
  /** Shown above the fields. */
  children: ReactNode;
}

export function ProfileEditor({profile, city, children}: ProfileEditorProps) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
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
      scrollRef={scrollRef}
      footer={footer}
    >
      {children}
      <ProfileFields control={control} city={city} />
      <ScreenErrorBanner error={profileSave.error} scrollRef={scrollRef} />
      <DiscardGuard isDirty={formState.isDirty} />
    </Screen>
  );
}
