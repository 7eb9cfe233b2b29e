import './global.css';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ToastHost} from './src/components/feedback/ToastHost';
import {ThemedStatusBar} from './src/components/layout/ThemedStatusBar';
import {AppNavigator} from './src/navigation/AppNavigator';
import type {RuntimeLoader} from './src/runtime/appRuntime';
import {RuntimeProvider} from './src/runtime/RuntimeProvider';
import {ThemeProvider} from './src/runtime/ThemeProvider';
import {RecoveryBoundary} from './src/screens/system/RecoveryBoundary';
import {SupportGate} from './src/screens/system/SupportGate';

export default function App({loadRuntime}: {loadRuntime: RuntimeLoader}) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ThemedStatusBar />
          <RecoveryBoundary>
            <RuntimeProvider loadRuntime={loadRuntime}>
              <SupportGate>
                <AppNavigator />
              </SupportGate>
              <ToastHost />
            </RuntimeProvider>
          </RecoveryBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
