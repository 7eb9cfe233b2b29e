import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../sheets/ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before going back discards typed input. To leave after a save, use `popTo` or `replace`. */
export function DiscardGuard({isDirty}: {isDirty: boolean}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  function discardInput() {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={discardInput}
      onClose={() => setBlockedAction(null)}
    />
  );
}
