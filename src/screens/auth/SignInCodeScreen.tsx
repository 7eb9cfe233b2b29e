import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@michikusa/core/contract/signIn';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {announceError, announceSuccess} from '../../components/feedback/toast';
import {CodeEntry} from '../../components/form/CodeEntry';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {getErrorCode} from '../../services/apiErrors';
import {useCountdown} from '../../utils/hooks/common/useCountdown';
import {useCodeRequest} from '../../utils/hooks/signIn/useCodeRequest';
import {useSignIn} from '../../utils/hooks/signIn/useSignIn';
import {SignInHelp} from './components/SignInHelp';

const RESEND_DELAY_SECONDS = 30;

export function SignInCodeScreen({route}: ScreenProps<'SignInCode'>) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const {contact} = route.params;
  const [code, setCode] = useState('');
  const signIn = useSignIn(contact);
  const codeRequest = useCodeRequest();
  const {remainingSeconds, restartCountdown} =
    useCountdown(RESEND_DELAY_SECONDS);

  function changeCode(newCode: string) {
    setCode(newCode);
    signIn.reset();
  }

  function resendCode() {
    codeRequest.mutate(contact, {
      onSuccess() {
        changeCode('');
        restartCountdown();
        announceSuccess(t('signIn.code.resent'));
      },
      onError: announceError,
    });
  }

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('signIn.title')} />}
      scrollRef={scrollRef}
      footer={
        <PillButton
          label={t('common.next')}
          isBusy={signIn.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => signIn.mutate(code)}
        />
      }
    >
      <PageIntro
        icon={ShieldTick}
        hue="violet"
        title={t('signIn.code.headline')}
        message={t('signIn.code.message', {
          contact,
          minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
      />
      <CodeEntry
        accessibilityLabel={t('signIn.code.label')}
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        onChange={changeCode}
        onComplete={signIn.mutate}
        isInvalid={getErrorCode(signIn.error) === 'invalid_sign_in_code'}
      />
      <ScreenErrorBanner error={signIn.error} scrollRef={scrollRef} />
      <PillButton
        variant="tonal"
        label={
          remainingSeconds > 0
            ? t('signIn.code.resendIn', {seconds: remainingSeconds})
            : t('signIn.code.resend')
        }
        isDisabled={remainingSeconds > 0}
        isBusy={codeRequest.isPending}
        onPress={resendCode}
      />
      <SignInHelp />
    </Screen>
  );
}
