import type {Account} from '@michikusa/core/contract/profile';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Card} from '../../../components/cards/Card';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {useCity} from '../../../utils/hooks/city/useCity';
import {useProfileSave} from '../../../utils/hooks/profile/useProfileSave';
import {LegalLinks} from '../../legal/LegalLinks';

/** Asks for consent again when the city has published a newer version than the walker accepted. */
export function TermsUpdateCard({account: {profile}}: {account: Account}) {
  const {t} = useTranslation();
  const city = useCity().data;
  const profileSave = useProfileSave();
  if (!city || !profile || profile.termsVersion >= city.termsVersion) {
    return null;
  }
  return (
    <Card isUrgent>
      <AppText variant="strong">{t('settings.me.termsUpdated')}</AppText>
      <LegalLinks />
      <ErrorBanner error={profileSave.error} />
      <PillButton
        label={t('settings.me.acceptTerms')}
        isBusy={profileSave.isPending}
        onPress={() =>
          profileSave.mutate({...profile, termsVersion: city.termsVersion})
        }
      />
    </Card>
  );
}
