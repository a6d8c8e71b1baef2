import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppSelector } from '../redux/hooks';
import { selectHouseholdId } from '../redux/selectors/household';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { AddCircleScreen } from '../screens/AddCircle/AddCircleScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DogEditorScreen } from '../screens/DogEditor/DogEditorScreen';
import { HouseholdEditorScreen } from '../screens/HouseholdEditor/HouseholdEditorScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { NotificationPermissionScreen } from '../screens/NotificationPermission/NotificationPermissionScreen';
import { PlanEditorScreen } from '../screens/PlanEditor/PlanEditorScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { TriggerSetupScreen } from '../screens/TriggerSetup/TriggerSetupScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const householdId = useAppSelector(selectHouseholdId);
  if (!householdId) {
    return null;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Activity" component={ActivityScreen} />
      <Stack.Screen name="AddCircle" component={AddCircleScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DogEditor" component={DogEditorScreen} />
      <Stack.Screen name="HouseholdEditor" component={HouseholdEditorScreen} />
      <Stack.Screen name="Messages" component={MessagesScreen} />
      <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
      <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="TriggerSetup" component={TriggerSetupScreen} />
    </Stack.Navigator>
  );
}
