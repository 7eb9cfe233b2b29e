import type {City} from '@michikusa/core/contract/city';
import {GENDERS, MAX_NICKNAME_LENGTH} from '@michikusa/core/contract/profile';
import {MAX_HEIGHT_CM, MIN_HEIGHT_CM} from '@michikusa/core/rules/body';
import {AFFILIATIONS} from '@michikusa/core/rules/eligibility';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {FormField} from '../../../components/form/FormField';
import {useLocalizedName} from '../../../utils/hooks/city/useLocalizedName';
import type {ProfileFormControl} from '../../../utils/validation/profileForm';
import {BirthYearField} from './BirthYearField';

interface ProfileFieldsProps {
  control: ProfileFormControl;
  city: City;
}

export function ProfileFields({control, city}: ProfileFieldsProps) {
  const {t} = useTranslation();
  const getLocalizedName = useLocalizedName();
  const areaChoices = city.areas.map(area => ({
    value: area.id,
    label: getLocalizedName(area),
  }));
  const affiliationChoices = AFFILIATIONS.map(value => ({
    value,
    label: t(`onboarding.affiliation.${value}`),
  }));
  const genderChoices = [...GENDERS, null].map(value => ({
    value,
    label: t(`onboarding.gender.${value ?? 'unspecified'}`),
  }));

  return (
    <View className="gap-2">
      <FormField
        control={control}
        name="nickname"
        label={t('onboarding.nickname.label')}
        hint={t('onboarding.nickname.hint')}
        invalidMessage={t('onboarding.nickname.invalid', {
          max: MAX_NICKNAME_LENGTH,
        })}
        autoComplete="off"
      />
      <BirthYearField control={control} />
      <FormField
        control={control}
        name="heightCm"
        label={t('onboarding.height.label')}
        hint={t('onboarding.height.hint')}
        invalidMessage={t('onboarding.height.invalid', {
          min: MIN_HEIGHT_CM,
          max: MAX_HEIGHT_CM,
        })}
        unit={t('common.units.cm')}
        inputMode="decimal"
      />
      <ChoiceField
        control={control}
        name="affiliation"
        label={t('onboarding.affiliation.label', {
          city: getLocalizedName(city),
        })}
        hint={t('onboarding.affiliation.hint')}
        invalidMessage={t('common.chooseOne')}
        choices={affiliationChoices}
      />
      <ChoiceField
        control={control}
        name="area"
        label={t('onboarding.area.label')}
        hint={t('onboarding.area.hint')}
        invalidMessage={t('common.chooseOne')}
        choices={areaChoices}
        isCompact
      />
      <ChoiceField
        control={control}
        name="gender"
        label={t('onboarding.gender.label')}
        choices={genderChoices}
        isCompact
      />
    </View>
  );
}
