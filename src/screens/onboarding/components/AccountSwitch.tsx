import {formatContact} from '@michikusa/core/rules/formatContact';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useAccount} from '../../../utils/hooks/profile/useAccount';
import {useSignOut} from '../../../utils/hooks/signIn/useSignOut';

/** Says that this contact starts a new account, so that a returning walker does not register twice. */
export function AccountSwitch() {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const contact = useAccount().data?.contact;
  const signOut = useSignOut();
  return (
    <View className="items-start">
      <AppText tone="secondary" className="max-w-full">
        {contact
          ? t('onboarding.newAccount.withContact', {
              contact: formatContact(contact),
            })
          : t('onboarding.newAccount.withoutContact')}
      </AppText>
      <PillButton
        variant="text"
        label={t('onboarding.switchAccount.title')}
        onPress={() => setIsConfirming(true)}
        className="-ml-5"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('onboarding.switchAccount.title')}
        message={t('onboarding.switchAccount.message')}
        confirmLabel={t('onboarding.switchAccount.confirm')}
        cancelLabel={t('onboarding.switchAccount.cancel')}
        isBusy={signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}
