import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {FLOATING_SHADOW} from '../../constants/theme';
import {AppText} from '../AppText';
import {IconDisc} from '../IconDisc';

const VISIBILITY_TIME_MS = 4500;
// Keeps the header's buttons reachable while a toast shows.
const HEADER_CLEARANCE = 76;

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  if (!isVisible) {
    return null;
  }
  return (
    <View className="max-w-full px-5">
      <View
        role="status"
        className="max-w-page flex-row items-center gap-3 rounded-4xl bg-action py-2 pl-2 pr-5 dark:bg-action-dark"
        style={FLOATING_SHADOW}
      >
        {type === 'error' ? (
          <IconDisc icon={Danger} hue="red" size={36} />
        ) : (
          <IconDisc icon={TickCircle} hue="lime" size={36} />
        )}
        <AppText variant="strong" tone="inverse" className="shrink">
          {text1}
        </AppText>
      </View>
    </View>
  );
}

const TOAST_CONFIG = {success: renderToast, error: renderToast};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_CLEARANCE}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}
