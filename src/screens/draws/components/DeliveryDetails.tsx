import {deliverySchema, type Delivery} from '@michikusa/core/contract/draws';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

const DELIVERY_FIELDS = deliverySchema.keyof().options;

export function DeliveryDetails({delivery}: {delivery: Delivery}) {
  const {t} = useTranslation();
  return (
    <View className="gap-2">
      {DELIVERY_FIELDS.map(field => (
        <View key={field} accessible>
          <AppText variant="caption" tone="secondary">
            {t(`draws.fields.${field}.label`)}
          </AppText>
          <AppText variant="strong">{delivery[field]}</AppText>
        </View>
      ))}
    </View>
  );
}
