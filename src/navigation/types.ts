import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GroupFormMode } from '../components/GroupForm/useGroupForm';
import type { EmailCodePurpose } from '../utils/emailCode';

export type TabParamList = {
  Home: undefined;
  Schedule: undefined;
  Circle: undefined;
  Household: undefined;
};

export type RootStackParamList = {
  SignIn: { email: string } | undefined;
  SignUp: { email?: string } | undefined;
  EmailCode: { email: string; purpose: EmailCodePurpose; resendDelayMs: number };
  NewPassword: undefined;
  Loading: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Activity: undefined;
  AddCircle: { mode: GroupFormMode };
  ChangePassword: undefined;
  DogEditor: { dogId?: string } | undefined;
  HouseholdEditor: undefined;
  /** Without circleId, opens the selected circle, or one that toHouseholdId is in. */
  Messages: { circleId?: string; toHouseholdId?: string } | undefined;
  NotificationPermission: undefined;
  /** planId edits a plan; the other parameters prefill a new one. */
  PlanEditor:
    | { planId?: string; dogId?: string; date?: string; startTime?: string; durationMin?: number }
    | undefined;
  Profile: undefined;
  Reports: { circleId: string };
  Settings: undefined;
  /** Marks trigger dogs for dogId, or for each of the household's dogs. */
  TriggerSetup: { dogId?: string } | undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
