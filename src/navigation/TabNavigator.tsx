import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CircleScreen } from '../screens/Circle/CircleScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { HouseholdScreen } from '../screens/Household/HouseholdScreen';
import { ScheduleScreen } from '../screens/Schedule/ScheduleScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Schedule" component={ScheduleScreen} />
      <Tab.Screen name="Circle" component={CircleScreen} />
      <Tab.Screen name="Household" component={HouseholdScreen} />
    </Tab.Navigator>
  );
}
