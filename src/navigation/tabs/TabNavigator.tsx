import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useNotificationLinks} from '../useNotificationLinks';
import {renderTabLayout} from '../screenLayouts';
import {FloatingTabBar} from './FloatingTabBar';
import {TABS, type TabParamList} from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
  useNotificationLinks();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{headerShown: false}}
    >
      {TABS.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
