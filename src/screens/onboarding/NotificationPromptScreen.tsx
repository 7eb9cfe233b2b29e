import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useRuntime} from '../../utils/hooks/common/useRuntime';
import {PermissionPrompt} from './components/PermissionPrompt';

export function NotificationPromptScreen() {
  const {notifier, stores} = useRuntime();
  return (
    <PermissionPrompt
      permission="notifications"
      icon={Notification}
      hue="violet"
      requestPermission={() => notifier.requestPermission()}
      onDone={() => stores.session.saveState({hasSeenPermissionPrompts: true})}
    />
  );
}
