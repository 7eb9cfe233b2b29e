import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import type {SpendingRequest} from '../../../store/pendingRequests';
import {usePendingRequest} from '../../../utils/hooks/donations/usePendingRequest';

interface ReviewButtonProps {
  /** Undefined while the form is invalid. */
  amount: number | undefined;
  createRequest: (amount: number) => SpendingRequest;
}

/** Opens the confirmation of a new request. Disabled until an earlier pending request is resolved. */
export function ReviewButton({amount, createRequest}: ReviewButtonProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const hasPendingRequest = usePendingRequest() !== undefined;

  function openConfirmation() {
    if (amount !== undefined) {
      navigation.navigate('RequestConfirmation', {
        request: createRequest(amount),
      });
    }
  }

  return (
    <PillButton
      label={t('give.request.review')}
      isDisabled={amount === undefined || hasPendingRequest}
      onPress={openConfirmation}
    />
  );
}
