import type {WalkerErrorCode} from '@michikusa/core/contract/errorCodes';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/buttons/PillButton';
import {ErrorBanner} from '../../../components/feedback/ErrorBanner';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {Sheet} from '../../../components/sheets/Sheet';
import {getErrorCode} from '../../../services/apiErrors';
import {useRuntime} from '../../../utils/hooks/common/useRuntime';

const PERMANENT_ERROR_CODES: WalkerErrorCode[] = [
  'event_ended',
  'join_method_unavailable',
  'not_found',
];

interface FailureSheetProps {
  title: string;
  message?: string;
  mutation: {error: Error | null; reset: () => void};
  onRetry: () => void;
}

/** Says why a screen's pinned action failed, and offers the step that can resolve it. */
export function FailureSheet({
  title,
  message,
  mutation: {error, reset},
  onRetry,
}: FailureSheetProps) {
  const {t} = useTranslation();
  const {deviceSystem} = useRuntime();
  const errorCode = getErrorCode(error);
  const sheetProps = {isOpen: error !== null, title, onClose: reset};

  function openSettings() {
    reset();
    return deviceSystem.openAppSettings();
  }

  if (PERMANENT_ERROR_CODES.includes(errorCode)) {
    return (
      <Sheet {...sheetProps}>
        <ErrorBanner error={error} />
        <PillButton label={t('walk.failure.acknowledge')} onPress={reset} />
      </Sheet>
    );
  }
  const isAccessDenied = errorCode === 'position_denied';
  return (
    <ConfirmSheet
      {...sheetProps}
      message={message}
      error={error}
      confirmLabel={t(
        isAccessDenied ? 'walk.location.openSettings' : 'common.retry',
      )}
      cancelLabel={t('walk.failure.later')}
      onConfirm={isAccessDenied ? openSettings : onRetry}
    />
  );
}
