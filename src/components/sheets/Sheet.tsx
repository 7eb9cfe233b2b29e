import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../AppText';
import {RoundButton} from '../buttons/RoundButton';
import {useSheetPresentation} from './useSheetPresentation';

const TOP_MARGIN = 24;
const BOTTOM_PADDING = 20;
const ANIMATION_CONFIG = {duration: 220};

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return (
    <View
      style={style}
      className="rounded-t-3xl border-t border-surface bg-canvas dark:border-subtle-dark dark:bg-canvas-dark"
    />
  );
}

function SheetHandle() {
  return (
    <View className="my-2.5 h-1 w-10 self-center rounded-full bg-stroke" />
  );
}

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** A busy sheet cannot be dismissed, because it would take the request's error with it. */
  isBusy?: boolean;
  children?: ReactNode;
}

/** A native modal hosts the sheet, which confines screen readers to it and handles Android's back button. */
export function Sheet({
  isOpen,
  title,
  onClose,
  isBusy = false,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const isPresented = useSheetPresentation(isOpen);

  function requestClose() {
    if (!isBusy) {
      onClose();
    }
  }

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        className="flex-1 bg-ink/60"
        onAccessibilityEscape={requestClose}
      >
        <GestureHandlerRootView>
          <View
            className="flex-1"
            onStartShouldSetResponder={() => true}
            onResponderRelease={requestClose}
          />
          <BottomSheet
            enablePanDownToClose={!isBusy}
            enableContentPanningGesture={false}
            onClose={onClose}
            topInset={insets.top + TOP_MARGIN}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                className="w-full max-w-page gap-4 self-center px-5"
                style={{paddingBottom: insets.bottom + BOTTOM_PADDING}}
              >
                <View className="flex-row items-center gap-3">
                  <AppText
                    variant="heading"
                    role="heading"
                    className="min-w-0 flex-1"
                  >
                    {title}
                  </AppText>
                  <RoundButton
                    icon={CloseCircle}
                    accessibilityLabel={t('common.close')}
                    isDisabled={isBusy}
                    onPress={onClose}
                  />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}
