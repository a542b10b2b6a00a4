import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import type { TabParamList } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import { TabStoreProvider } from './TabStoreProvider';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => (
        <TabStoreProvider routeKey={route.key}>{children}</TabStoreProvider>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Goals" component={GoalsScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
