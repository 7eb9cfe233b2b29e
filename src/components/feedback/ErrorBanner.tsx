import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {translateError} from '../../utils/helpers/errorMessages';
import {Banner} from './Banner';

/** Shows why a mutation failed. Renders nothing while `error` is null. */
export function ErrorBanner({error}: {error: Error | null}) {
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(translateError(error));
    }
  }, [error]);

  if (!error) {
    return null;
  }
  return (
    <View role="alert">
      <Banner hue="red" icon={Danger} message={translateError(error)} />
    </View>
  );
}
