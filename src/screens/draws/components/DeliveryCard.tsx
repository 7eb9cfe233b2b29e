import type {Delivery, Prize} from '@michikusa/core/contract/draws';
import {ADDRESS_RETENTION_DAYS} from '@michikusa/core/rules/prizes';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {Section} from '../../../components/layout/Section';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {DeliveryDetails} from './DeliveryDetails';

interface DeliveryCardProps {
  prize: Prize;
  delivery: Delivery;
}

export function DeliveryCard({prize, delivery}: DeliveryCardProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {rewardId, isAddressLocked} = prize;
  return (
    <Section title={t('draws.delivery.title')}>
      <Card>
        <DeliveryDetails delivery={delivery} />
        {isAddressLocked ? (
          <AppText>{t('draws.delivery.locked')}</AppText>
        ) : (
          <PillButton
            variant="outline"
            label={t('draws.delivery.change')}
            onPress={() => navigation.navigate('PrizeClaim', {rewardId})}
          />
        )}
        <AppText variant="caption" tone="secondary">
          {t('draws.delivery.privacy', {days: ADDRESS_RETENTION_DAYS})}
        </AppText>
      </Card>
    </Section>
  );
}
