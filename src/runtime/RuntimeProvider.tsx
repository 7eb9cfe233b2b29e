import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {RuntimeContext} from '../utils/hooks/common/useRuntime';
import type {AppRuntime, RuntimeLoader} from './appRuntime';

interface RuntimeProviderProps {
  loadRuntime: RuntimeLoader;
  children: ReactNode;
}

export function RuntimeProvider({loadRuntime, children}: RuntimeProviderProps) {
  const [runtime, setRuntime] = useState<AppRuntime>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    loadRuntime().then(setRuntime, setLoadError);
  }, [loadRuntime]);

  useEffect(
    () =>
      runtime?.networkMonitor.subscribe(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [runtime],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (loadError) {
    throw loadError;
  }
  if (!runtime) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
