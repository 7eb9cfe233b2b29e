import {useTranslation} from 'react-i18next';
import {AppText} from '../AppText';

/** Sits by the submit button of a long form, whose invalid fields may be out of view. */
export function InvalidFieldsNote({errors}: {errors: object}) {
  const {t} = useTranslation();
  if (Object.keys(errors).length === 0) {
    return null;
  }
  return (
    <AppText variant="label" tone="red" className="text-center">
      {t('common.checkFields')}
    </AppText>
  );
}
