import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/buttons/PillButton';
import {Banner} from '../../../components/feedback/Banner';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {isFinalRefusal} from '../../../services/apiErrors';
import {translateError} from '../../../utils/helpers/errorMessages';
import {usePendingRequest} from '../../../utils/hooks/donations/usePendingRequest';
import {useRequestSubmission} from '../../../utils/hooks/donations/useRequestSubmission';

/** Offers to resolve a donation or entry whose reply never arrived, and shows the refusal if that is the outcome. */
export function PendingRequestBanner() {
  const {t} = useTranslation();
  const request = usePendingRequest();
  const {submitRequest, isSubmitting, error, submittedRequestId, clearError} =
    useRequestSubmission();

  if (!request) {
    return isFinalRefusal(error) ? (
      <View role="alert">
        <Banner
          hue="red"
          title={t('give.request.refused')}
          message={translateError(error)}
        >
          <PillButton
            variant="outline"
            label={t('common.close')}
            onPress={clearError}
          />
        </Banner>
      </View>
    ) : null;
  }

  const summary =
    request.kind === 'donation'
      ? t('give.request.donation.summary', {
          count: request.body.points,
          school: request.schoolName ?? t('give.schools.unnamed'),
        })
      : t('give.request.entry.summary', {
          count: request.body.tickets,
          reward: request.rewardTitle,
        });
  return (
    <Banner
      hue="yellow"
      icon={Clock}
      title={t(`give.request.${request.kind}.pending`)}
      message={summary}
    >
      <AppText>{t('give.request.pendingExplanation')}</AppText>
      {submittedRequestId === request.body.id && <ErrorBanner error={error} />}
      <PillButton
        label={t('give.request.resolve')}
        isBusy={isSubmitting}
        onPress={() => submitRequest(request)}
      />
    </Banner>
  );
}
