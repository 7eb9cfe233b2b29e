import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../AppText';
import {PillButton} from '../buttons/PillButton';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Sheet, type SheetProps} from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  isDestructive?: boolean;
  error?: Error | null;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isBusy,
  error = null,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const {t} = useTranslation();
  return (
    <Sheet {...sheetProps} isBusy={isBusy}>
      {message !== undefined && <AppText>{message}</AppText>}
      {children}
      <ErrorBanner error={error} />
      <View className="gap-3">
        <PillButton
          variant={isDestructive ? 'destructive' : 'filled'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <PillButton
          variant="tonal"
          label={cancelLabel ?? t('common.cancel')}
          isDisabled={isBusy}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
