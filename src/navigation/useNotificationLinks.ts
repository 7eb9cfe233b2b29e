import {useLinkTo} from '@react-navigation/native';
import {useEffect} from 'react';
import {useRuntime} from '../utils/hooks/common/useRuntime';

/** Opens the screen that a tapped notification points to. */
export function useNotificationLinks(): void {
  const {notifier} = useRuntime();
  const linkTo = useLinkTo();
  useEffect(
    () => notifier.onOpen(linkPath => linkTo(`/${linkPath}`)),
    [notifier, linkTo],
  );
}
