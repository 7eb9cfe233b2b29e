import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {SchoolPathScene} from '../../components/art/SchoolPathScene';
import {PillButton} from '../../components/buttons/PillButton';
import {QueryView} from '../../components/feedback/QueryView';
import {announceSuccess} from '../../components/feedback/toast';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {Tag} from '../../components/Tag';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useStandingDonation} from '../../utils/hooks/impact/useStandingDonation';
import {useStandingDonationChange} from '../../utils/hooks/impact/useStandingDonationChange';
import {StandingDonationStatus} from './components/StandingDonationStatus';
import {StandingDonationTerms} from './components/StandingDonationTerms';

export function StandingDonationScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useStandingDonation();
  const change = useStandingDonationChange();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  function closeSheet() {
    setIsConfirmingStop(false);
    change.reset();
  }

  function stopStandingDonation() {
    change.mutate(null, {
      onSuccess() {
        closeSheet();
        announceSuccess(t('impact.standing.stopped'));
      },
    });
  }

  return (
    <Screen
      hue="violet"
      header={<InnerHeader title={t('give.menu.standingDonation')} />}
      footer={
        query.data && (
          <PillButton
            label={t(
              query.data.isEnabled
                ? 'impact.standing.change'
                : 'impact.standing.start',
            )}
            onPress={() => navigation.navigate('StandingDonationSchool')}
          />
        )
      }
    >
      <QueryView query={query}>
        {({isEnabled, school}) =>
          isEnabled ? (
            <>
              <StandingDonationStatus school={school} />
              <StandingDonationTerms />
              <PillButton
                variant="outline"
                label={t('impact.standing.stop')}
                onPress={() => setIsConfirmingStop(true)}
              />
            </>
          ) : (
            <>
              <SchoolPathScene />
              <Tag label={t('impact.standing.disabled')} />
              <AppText>{t('impact.standing.summary')}</AppText>
              <StandingDonationTerms />
            </>
          )
        }
      </QueryView>
      <ConfirmSheet
        isOpen={isConfirmingStop}
        title={t('impact.standing.stopTitle')}
        message={t('impact.standing.stopMessage')}
        confirmLabel={t('impact.standing.stopConfirm')}
        cancelLabel={t('impact.standing.keep')}
        isDestructive
        isBusy={change.isPending}
        error={change.error}
        onConfirm={stopStandingDonation}
        onClose={closeSheet}
      />
    </Screen>
  );
}
