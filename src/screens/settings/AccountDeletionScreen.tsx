import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/buttons/PillButton';
import {TextCard} from '../../components/cards/TextCard';
import {Banner} from '../../components/feedback/Banner';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useAccountDeletion} from '../../utils/hooks/account/useAccountDeletion';
import {usePointSummary} from '../../utils/hooks/points/usePointSummary';

const CONSEQUENCES = ['removed', 'kept', 'again'] as const;

export function AccountDeletionScreen() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const balance = usePointSummary().data?.balance ?? 0;
  const deletion = useAccountDeletion();

  return (
    <Screen
      hue="red"
      header={<InnerHeader title={t('settings.deletion.title')} />}
    >
      <PageIntro
        icon={Trash}
        hue="red"
        title={t('settings.deletion.headline')}
        message={t('settings.deletion.message')}
      />
      {balance > 0 && (
        <Banner
          hue="violet"
          icon={Heart}
          message={t('settings.deletion.balance', {count: balance})}
        >
          <PillButton
            label={t('settings.deletion.donate')}
            onPress={() => navigate('Donate')}
          />
        </Banner>
      )}
      {CONSEQUENCES.map(consequence => (
        <TextCard
          key={consequence}
          title={t(`settings.deletion.${consequence}.title`)}
          body={t(`settings.deletion.${consequence}.message`)}
        />
      ))}
      <PillButton
        variant="destructive"
        label={t('settings.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.deletion.question')}
        message={t('settings.deletion.warning')}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        isBusy={deletion.isPending}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
