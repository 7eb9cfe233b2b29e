import {
  MAX_ADDRESS_LENGTH,
  MAX_RECIPIENT_NAME_LENGTH,
  type Delivery,
} from '@michikusa/core/contract/draws';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormField} from '../../../components/form/FormField';

export function DeliveryFields({
  form,
}: {
  form: UseFormReturn<Delivery, unknown, Delivery>;
}) {
  const {t} = useTranslation();

  function bindField(name: keyof Delivery, maxLength?: number) {
    return {
      name,
      control: form.control,
      label: t(`draws.fields.${name}.label`),
      hint: t(`draws.fields.${name}.hint`),
      invalidMessage: t(`draws.fields.${name}.invalid`, {maxLength}),
    };
  }

  return (
    <View className="gap-3">
      <FormField
        {...bindField('name', MAX_RECIPIENT_NAME_LENGTH)}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('postalCode')}
      />
      <FormField
        {...bindField('postalCode')}
        autoComplete="postal-code"
        inputMode="numeric"
      />
      <FormField
        {...bindField('address', MAX_ADDRESS_LENGTH)}
        autoComplete="street-address"
        multiline
      />
      <FormField {...bindField('phone')} autoComplete="tel" inputMode="tel" />
    </View>
  );
}
