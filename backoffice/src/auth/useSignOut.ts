import {useLogout, useNotify} from 'react-admin';

export function useSignOut(): () => void {
  const logout = useLogout();
  const notify = useNotify();
  // `false` keeps the next person to sign in from landing on this page.
  return () =>
    logout({}, undefined, false).catch((error: Error) =>
      notify(error.message, {type: 'error'}),
    );
}
