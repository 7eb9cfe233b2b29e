import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {AppText} from '../../components/AppText';
import {PillButton} from '../../components/buttons/PillButton';
import {ErrorBanner} from '../../components/feedback/ErrorBanner';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/rootParamList';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {isFinalRefusal} from '../../services/apiErrors';
import {useRequestSubmission} from '../../utils/hooks/donations/useRequestSubmission';
import {RequestSummary} from './components/RequestSummary';

/** The last step of a donation or an entry. Every attempt from this screen sends the same request id. */
export function RequestConfirmationScreen({
  route,
}: ScreenProps<'RequestConfirmation'>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {request} = route.params;
  const {submitRequest, isSubmitting, error} = useRequestSubmission();
  const scrollRef = useRef<ScrollView>(null);
  const isRefused = isFinalRefusal(error);

  useEffect(() => {
    if (error) {
      scrollRef.current?.scrollTo({y: 0});
    }
  }, [error]);

  return (
    <Screen
      hue="violet"
      scrollRef={scrollRef}
      header={<InnerHeader title={t('give.request.title')} />}
      footer={
        <>
          {!isRefused && (
            <PillButton
              label={
                error
                  ? t('common.retry')
                  : t(`give.request.${request.kind}.submit`)
              }
              isBusy={isSubmitting}
              onPress={() => submitRequest(request)}
            />
          )}
          {/* Last, so that a double tap on the form's button cannot land on the submit button. */}
          <PillButton
            variant={isRefused ? 'filled' : 'tonal'}
            label={t('give.request.edit')}
            isDisabled={isSubmitting}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <ErrorBanner error={error} />
      {error && !isRefused && (
        <AppText>{t('give.request.safeToRetry')}</AppText>
      )}
      <RequestSummary request={request} />
    </Screen>
  );
}
