import {zodResolver} from '@hookform/resolvers/zod';
import {
  deliveryInputSchema,
  type Delivery,
  type DrawResult,
} from '@michikusa/core/contract/draws';
import {ADDRESS_RETENTION_DAYS} from '@michikusa/core/rules/prizes';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {announceSuccess} from '../../../components/feedback/toast';
import {DiscardGuard} from '../../../components/form/DiscardGuard';
import {InnerHeader} from '../../../components/layout/InnerHeader';
import {Screen} from '../../../components/layout/Screen';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {usePrizeClaim} from '../../../utils/hooks/draws/usePrizeClaim';
import {DeliveryDetails} from './DeliveryDetails';
import {DeliveryFields} from './DeliveryFields';

const EMPTY_DELIVERY: Delivery = {
  name: '',
  postalCode: '',
  address: '',
  phone: '',
};

interface ClaimFormProps {
  rewardId: string;
  result: DrawResult;
  /** Shown above the form. */
  children: ReactNode;
}

export function ClaimForm({rewardId, result, children}: ClaimFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const claim = usePrizeClaim(rewardId);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(deliveryInputSchema),
    defaultValues: result.delivery ?? EMPTY_DELIVERY,
  });

  const reviewDelivery = form.handleSubmit(
    () => {
      Keyboard.dismiss();
      claim.reset();
      setIsConfirming(true);
    },
    () => AccessibilityInfo.announceForAccessibility(t('common.checkFields')),
  );

  function showResult() {
    setIsConfirming(false);
    announceSuccess(t('draws.claim.saved'));
    navigation.popTo('DrawResult', {rewardId});
  }

  return (
    <Screen
      hue="yellow"
      header={<InnerHeader title={t('draws.claim.title')} />}
      footer={
        <PillButton label={t('give.request.review')} onPress={reviewDelivery} />
      }
    >
      {children}
      <AppText>{t('draws.claim.introduction', {title: result.title})}</AppText>
      <DeliveryFields form={form} />
      <Banner
        hue="green"
        icon={Lock}
        message={t('draws.delivery.privacy', {days: ADDRESS_RETENTION_DAYS})}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('draws.claim.confirmTitle')}
        confirmLabel={t('draws.claim.confirm')}
        cancelLabel={t('give.request.edit')}
        isBusy={claim.isPending}
        error={claim.error}
        onConfirm={() =>
          claim.mutate(form.getValues(), {onSuccess: showResult})
        }
        onClose={() => setIsConfirming(false)}
      >
        <DeliveryDetails delivery={form.getValues()} />
      </ConfirmSheet>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}
