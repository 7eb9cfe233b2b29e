import {ApiError} from '@michikusa/core/contract/errors';
import {onlineManager, useIsMutating, useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  announceError,
  announceSuccess,
} from '../../../components/feedback/toast';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {
  submitSpendingRequest,
  type SpendingOutcome,
} from '../../../services/spendingRequests';
import type {SpendingRequest} from '../../../store/pendingRequests';
import {useRuntime} from '../common/useRuntime';

const MUTATION_FILTER = {mutationKey: ['spendingRequest']};

/** Submits a donation or an entry and opens its result. A walker who has left the screen gets a toast instead. */
export function useRequestSubmission() {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isSubmitting = useIsMutating(MUTATION_FILTER) > 0;

  function showOutcome(outcome: SpendingOutcome) {
    if (!navigation.isFocused()) {
      announceSuccess(t(`give.request.${outcome.kind}.completed`));
      return;
    }
    // Closes the form, so that going back from the result cannot reach it.
    navigation.popTo('Tabs');
    if (outcome.kind === 'donation') {
      navigation.navigate('DonationResult', outcome);
    } else {
      navigation.navigate('EntryResult', outcome);
    }
  }

  const mutation = useMutation({
    ...MUTATION_FILTER,
    async mutationFn(request: SpendingRequest) {
      // A request that never leaves the phone does not become pending, so the walker can still abandon it.
      if (!onlineManager.isOnline()) {
        throw new ApiError('unavailable', 'The network is offline');
      }
      return submitSpendingRequest(runtime, request);
    },
    onSuccess: showOutcome,
    onError(error) {
      if (!navigation.isFocused()) {
        announceError(error);
      }
    },
  });

  function submitRequest(request: SpendingRequest) {
    // A second tap can arrive before the render that disables the button.
    if (runtime.queryClient.isMutating(MUTATION_FILTER) === 0) {
      mutation.mutate(request);
    }
  }

  return {
    submitRequest,
    isSubmitting,
    error: mutation.error,
    submittedRequestId: mutation.variables?.body.id,
    clearError: mutation.reset,
  };
}
