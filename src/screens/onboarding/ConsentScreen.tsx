import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {PillButton} from '../../components/buttons/PillButton';
import {Card} from '../../components/cards/Card';
import {ScreenErrorBanner} from '../../components/feedback/ScreenErrorBanner';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {PageIntro} from '../../components/layout/PageIntro';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useCity} from '../../utils/hooks/city/useCity';
import {useProfileSave} from '../../utils/hooks/profile/useProfileSave';
import {LegalLinks} from '../legal/LegalLinks';

export function ConsentScreen({route}: ScreenProps<'Consent'>) {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const city = useCity().data;
  const profileSave = useProfileSave();

  const footer = city && (
    <PillButton
      label={t('onboarding.consent.agree')}
      isBusy={profileSave.isPending}
      onPress={() =>
        profileSave.mutate({...route.params, termsVersion: city.termsVersion})
      }
    />
  );

  return (
    <Screen
      hue="lime"
      header={<InnerHeader title={t('onboarding.consent.title')} />}
      scrollRef={scrollRef}
      footer={footer}
    >
      <PageIntro
        icon={ShieldTick}
        hue="green"
        title={t('onboarding.consent.headline')}
        message={t('onboarding.consent.message')}
      />
      <Card>
        <LegalLinks />
      </Card>
      <ScreenErrorBanner error={profileSave.error} scrollRef={scrollRef} />
    </Screen>
  );
}
