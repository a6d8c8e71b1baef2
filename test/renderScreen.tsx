import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { UnknownAction } from '@reduxjs/toolkit';
import { act, render } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider } from '../src/context/RuntimeProvider';
import type { RootStackParamList, TabParamList } from '../src/navigation/types';
import { advanceClock, createTestRuntime, type TestRuntimeOptions } from './createTestRuntime';

type RouteName = keyof RootStackParamList | keyof TabParamList;

const ROUTE_NAMES: RouteName[] = [
  'Activity',
  'AddCircle',
  'ChangePassword',
  'Circle',
  'DogEditor',
  'EmailCode',
  'Home',
  'Household',
  'HouseholdEditor',
  'Messages',
  'NewPassword',
  'NotificationPermission',
  'Onboarding',
  'PlanEditor',
  'Profile',
  'Reports',
  'Schedule',
  'Settings',
  'SignIn',
  'SignUp',
  'Tabs',
  'TriggerSetup',
];

interface RenderScreenOptions extends TestRuntimeOptions {
  params?: object;
  /** Dispatched before the first render. */
  actions?: UnknownAction[];
}

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

function wrapInAct<Arguments extends unknown[]>(callback: (...args: Arguments) => Promise<void>) {
  return async (...args: Arguments) => {
    await act(() => callback(...args));
  };
}

/**
 * Renders Screen with the real store and navigation, as route "Subject" on top of route "Previous".
 * Every other route is empty: assert on getCurrentRoute().
 */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: RenderScreenOptions = {},
) {
  const { runtime, store, platform, server, setOffline, publishSnapshot } =
    await createTestRuntime(options);
  options.actions?.forEach(action => store.dispatch(action));
  const navigation = createNavigationContainerRef();
  const routes = [{ name: 'Previous' }, { name: 'Subject', params: options.params }];

  render(
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <SafeAreaProvider>
          <NavigationContainer ref={navigation} initialState={{ routes }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={Screen as ComponentType} />
              {['Previous', ...ROUTE_NAMES].map(name => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </SafeAreaProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
  await act(() => advanceClock());

  return {
    store,
    platform,
    server,
    navigation,
    getCurrentRoute: () => navigation.getCurrentRoute(),
    advanceClock: wrapInAct(advanceClock),
    publishSnapshot: wrapInAct(publishSnapshot),
    setOffline: wrapInAct(setOffline),
  };
}
