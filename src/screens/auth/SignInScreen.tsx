import {zodResolver} from '@hookform/resolvers/zod';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {FormField} from '../../components/form/FormField';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getErrorCode} from '../../services/apiErrors';
import {useCity} from '../../utils/hooks/city/useCity';
import {useCodeRequest} from '../../utils/hooks/signIn/useCodeRequest';
import {signInFormSchema} from '../../utils/validation/signInForm';
import {SignInHelp} from './components/SignInHelp';

function isContactError(error: Error | null): boolean {
  return getErrorCode(error) === 'invalid_contact';
}

export function SignInScreen() {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const navigation = useAppNavigation();
  const contactKind = useCity().data?.isSmsOffered ? 'mailOrPhone' : 'mail';
  const codeRequest = useCodeRequest();
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {contact: ''},
  });

  const submitContact = handleSubmit(({contact}) =>
    codeRequest.mutate(contact, {
      onSuccess: () => navigation.navigate('SignInCode', {contact}),
      onError: error =>
        isContactError(error) && setError('contact', {type: 'server'}),
    }),
  );

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('signIn.title')} />}
      scrollRef={scrollRef}
      footer={
        <PillButton
          label={t('signIn.sendCode')}
          isBusy={codeRequest.isPending}
          onPress={submitContact}
        />
      }
    >
      <PageIntro
        icon={Sms}
        hue="lime"
        title={t('signIn.headline')}
        message={t('signIn.message')}
      />
      <FormField
        control={control}
        name="contact"
        label={t(`signIn.${contactKind}.label`)}
        invalidMessage={t(`signIn.${contactKind}.invalid`)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitContact()}
      />
      <ScreenErrorBanner
        error={isContactError(codeRequest.error) ? null : codeRequest.error}
        scrollRef={scrollRef}
      />
      <View>
        <SignInHelp />
        <PillButton
          variant="text"
          label={t('common.legal.privacy')}
          onPress={() =>
            navigation.navigate('LegalText', {document: 'privacy'})
          }
        />
      </View>
    </Screen>
  );
}
