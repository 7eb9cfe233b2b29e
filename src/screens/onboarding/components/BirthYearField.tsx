import {MIN_BIRTH_YEAR} from '@michikusa/core/contract/profile';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/form/FormField';
import {listEraYears} from '../../../utils/helpers/eraYears';
import type {ProfileFormControl} from '../../../utils/validation/profileForm';

/** Many older walkers know their birth year only by its era, so the error converts an era year. */
export function BirthYearField({control}: {control: ProfileFormControl}) {
  const {t} = useTranslation();
  const conversions = listEraYears(useWatch({control, name: 'birthYear'})).map(
    ({era, ...years}) => t(`onboarding.birthYear.${era}`, years),
  );
  return (
    <FormField
      control={control}
      name="birthYear"
      label={t('onboarding.birthYear.label')}
      hint={t('onboarding.birthYear.hint')}
      invalidMessage={
        conversions.length > 0
          ? [t('onboarding.birthYear.notGregorian'), ...conversions].join('\n')
          : t('onboarding.birthYear.invalid', {min: MIN_BIRTH_YEAR})
      }
      inputMode="numeric"
    />
  );
}
