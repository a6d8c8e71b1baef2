import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { InvitationSheet } from '../components/InvitationSheet/InvitationSheet';
import { useInvitationLinks } from '../hooks/useInvitationLinks';
import { useAppSelector } from '../redux/hooks';
import { selectOnboardingStep } from '../redux/selectors/onboarding';
import { selectSessionStage } from '../redux/selectors/session';
import { ActivityScreen } from '../screens/Activity/ActivityScreen';
import { AddCircleScreen } from '../screens/AddCircle/AddCircleScreen';
import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DogEditorScreen } from '../screens/DogEditor/DogEditorScreen';
import { EmailCodeScreen } from '../screens/EmailCode/EmailCodeScreen';
import { HouseholdEditorScreen } from '../screens/HouseholdEditor/HouseholdEditorScreen';
import { LoadingScreen } from '../screens/Loading/LoadingScreen';
import { MessagesScreen } from '../screens/Messages/MessagesScreen';
import { NewPasswordScreen } from '../screens/NewPassword/NewPasswordScreen';
import { NotificationPermissionScreen } from '../screens/NotificationPermission/NotificationPermissionScreen';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { PlanEditorScreen } from '../screens/PlanEditor/PlanEditorScreen';
import { ProfileScreen } from '../screens/Profile/ProfileScreen';
import { ReportsScreen } from '../screens/Reports/ReportsScreen';
import { RestoringScreen } from '../screens/Restoring/RestoringScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { TriggerSetupScreen } from '../screens/TriggerSetup/TriggerSetupScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useTriggerSetupOffer } from './useTriggerSetupOffer';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A stage replaces the previous one, so its first screen does not slide in like a pushed one. */
const STAGE_ROOT_OPTIONS = { animation: 'fade' } as const;

const SIGNED_OUT_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} options={STAGE_ROOT_OPTIONS} />
    <Stack.Screen name="SignUp" component={SignUpScreen} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
  </>
);

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} options={STAGE_ROOT_OPTIONS} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
    <Stack.Screen name="AddCircle" component={AddCircleScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="DogEditor" component={DogEditorScreen} />
    <Stack.Screen
      name="HouseholdEditor"
      component={HouseholdEditorScreen}
      // iOS would read a rightward pan of the map as the back gesture.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="Messages" component={MessagesScreen} />
    <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
    <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="TriggerSetup" component={TriggerSetupScreen} />
  </>
);

export function RootNavigator() {
  useInvitationLinks();
  useTriggerSetupOffer();
  const stage = useAppSelector(selectSessionStage);
  const isOnboarding = useAppSelector(selectOnboardingStep) !== null;
  if (stage === 'restoring') {
    return <RestoringScreen />;
  }
  const isInMainApp = stage === 'ready' && !isOnboarding;
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'signedOut' && SIGNED_OUT_SCREENS}
        {stage === 'passwordPrompt' && (
          <Stack.Screen
            name="NewPassword"
            component={NewPasswordScreen}
            options={STAGE_ROOT_OPTIONS}
          />
        )}
        {stage === 'loading' && (
          <Stack.Screen name="Loading" component={LoadingScreen} options={STAGE_ROOT_OPTIONS} />
        )}
        {stage === 'ready' && isOnboarding && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            options={STAGE_ROOT_OPTIONS}
          />
        )}
        {isInMainApp && MAIN_SCREENS}
      </Stack.Navigator>
      {isInMainApp && <InvitationSheet />}
    </>
  );
}
