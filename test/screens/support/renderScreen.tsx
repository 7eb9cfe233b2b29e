import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import {createRuntimeLoader} from '../../../src/runtime/appRuntime';
import {RuntimeProvider} from '../../../src/runtime/RuntimeProvider';
import {flushUpdates} from './testPhone';

const Stack = createNativeStackNavigator();

/** Renders one screen alone, which also reaches the screens that no link opens. */
export async function renderScreen(phone, component, params) {
  await renderAsync(
    <RuntimeProvider loadRuntime={createRuntimeLoader(phone)}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen
            name="Subject"
            component={component}
            initialParams={params}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>,
  );
  await flushUpdates();
}
