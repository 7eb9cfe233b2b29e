import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useNotificationLinks} from '../useNotificationLinks';
import {renderDeferredLayout, renderScreenLayout} from '../screenLayouts';
import {FloatingTabBar} from './FloatingTabBar';
import {TABS, type TabParamList} from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  useNotificationLinks();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      {TABS.map(({name, component}) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          // Home is the launch's first frame, and defers its own lower half.
          layout={name === 'Home' ? renderScreenLayout : renderDeferredLayout}
        />
      ))}
    </Tab.Navigator>
  );
}
