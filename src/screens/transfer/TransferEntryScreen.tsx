import {zodResolver} from '@hookform/resolvers/zod';
import {
  TRANSFER_CODE_LENGTH,
  transferRequestSchema,
} from '@michikusa/core/contract/account';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {ALPHANUMERIC_CODE_PROPS} from '../../components/form/codeInputProps';
import {FormField} from '../../components/form/FormField';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useTransferRedemption} from '../../utils/hooks/account/useTransferRedemption';

export function TransferEntryScreen() {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const navigation = useAppNavigation();
  const redemption = useTransferRedemption();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(transferRequestSchema),
    defaultValues: {code: ''},
  });
  const submitCode = handleSubmit(({code}) => redemption.mutate(code));

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('settings.transfer.title')} />}
      scrollRef={scrollRef}
      footer={
        <PillButton
          label={t('settings.transfer.redeem')}
          isBusy={redemption.isPending}
          onPress={submitCode}
        />
      }
    >
      <PageIntro
        icon={Mobile}
        hue="lime"
        title={t('settings.transfer.entryHeadline')}
        message={t('settings.transfer.entryMessage')}
      />
      <FormField
        control={control}
        name="code"
        label={t('settings.transfer.code')}
        hint={t('settings.transfer.entryHint', {length: TRANSFER_CODE_LENGTH})}
        invalidMessage={t('settings.transfer.entryInvalid', {
          length: TRANSFER_CODE_LENGTH,
        })}
        {...ALPHANUMERIC_CODE_PROPS}
        enterKeyHint="go"
        onSubmitEditing={() => submitCode()}
      />
      <ScreenErrorBanner error={redemption.error} scrollRef={scrollRef} />
      <PillButton
        variant="text"
        label={t('settings.transfer.signInInstead')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Screen>
  );
}
