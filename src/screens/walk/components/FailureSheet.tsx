import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';

interface FailureSheetProps {
  title: string;
  message?: string;
  mutation: {error: Error | null; reset: () => void};
  onRetry: () => void;
}

/** Says why a screen's pinned action failed, wherever the page is scrolled to. */
export function FailureSheet({
  title,
  message,
  mutation,
  onRetry,
}: FailureSheetProps) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      isOpen={mutation.error !== null}
      title={title}
      message={message}
      error={mutation.error}
      confirmLabel={t('common.retry')}
      onConfirm={onRetry}
      onClose={mutation.reset}
    />
  );
}
