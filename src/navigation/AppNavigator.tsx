import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import {useStore} from 'zustand';
import {WalkerTasks} from '../runtime/WalkerTasks';
import {LegalTextScreen} from '../screens/legal/LegalTextScreen';
import type {SessionState} from '../store/session';
import {useRuntime} from '../utils/hooks/common/useRuntime';
import {useTheme} from '../utils/hooks/common/useTheme';
import {AUTH_SCREENS} from './auth/authScreens';
import {buildNavigationTheme} from './navigationTheme';
import {
  PERMISSION_SCREENS,
  REGISTRATION_SCREENS,
} from './onboarding/onboardingScreens';
import {TabNavigator} from './tabs/TabNavigator';
import {useDeferredLinking} from './useDeferredLinking';
import {WALKER_SCREENS} from './walkerScreens';
import {renderScreenLayout} from './screenLayouts';

const Stack = createNativeStackNavigator();

/** The first screen of a stage is where the stage opens. */
export const SCREENS_BY_STAGE = {
  signedOut: AUTH_SCREENS,
  registration: REGISTRATION_SCREENS,
  permissions: PERMISSION_SCREENS,
  ready: {Tabs: {component: TabNavigator}, ...WALKER_SCREENS},
};

export const SHARED_SCREENS = {LegalText: {component: LegalTextScreen}};

function getStage(session: SessionState): keyof typeof SCREENS_BY_STAGE {
  if (!session.walkerId) {
    return 'signedOut';
  }
  if (!session.hasProfile) {
    return 'registration';
  }
  return session.hasSeenPermissionPrompts ? 'ready' : 'permissions';
}

export function AppNavigator() {
  const theme = useTheme();
  const stage = useStore(useRuntime().stores.session, getStage);
  const linking = useDeferredLinking(stage === 'ready');
  const screens = {...SCREENS_BY_STAGE[stage], ...SHARED_SCREENS};

  return (
    <NavigationContainer
      linking={linking}
      theme={buildNavigationTheme(theme)}
      documentTitle={{enabled: false}}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{headerShown: false}}
      >
        {Object.entries(screens).map(([name, {component}]) => (
          // Each area's `ScreenTable` has checked the component against its params.
          <Stack.Screen
            key={name}
            name={name}
            navigationKey={stage}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
      {stage === 'ready' && <WalkerTasks />}
    </NavigationContainer>
  );
}
