import Health from 'iconsax-react-nativejs/dist/esm/Health';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {PermissionPrompt} from './components/PermissionPrompt';

export function HealthPromptScreen() {
  const navigation = useAppNavigation();
  const {stepSource} = useRuntime();
  return (
    <PermissionPrompt
      permission="health"
      icon={Health}
      hue="green"
      requestPermission={() => stepSource.requestAccess()}
      onDone={() => navigation.navigate('LocationPrompt')}
    />
  );
}
