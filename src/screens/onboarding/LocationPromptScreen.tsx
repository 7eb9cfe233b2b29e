import Location from 'iconsax-react-nativejs/dist/esm/Location';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {PermissionPrompt} from './components/PermissionPrompt';

export function LocationPromptScreen() {
  const navigation = useAppNavigation();
  const {locationSource} = useRuntime();
  return (
    <PermissionPrompt
      permission="location"
      icon={Location}
      hue="sky"
      requestPermission={() => locationSource.requestAccess()}
      onDone={() => navigation.navigate('NotificationPrompt')}
    />
  );
}
