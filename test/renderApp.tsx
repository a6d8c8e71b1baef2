import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeProvider } from '../src/context/RuntimeProvider';
import { RootNavigator } from '../src/navigation/RootNavigator';
import type { Runtime } from '../src/runtime/createRuntime';
import { advanceClock, createTestRuntime, type TestRuntimeOptions } from './createTestRuntime';
import type { SnapshotSections } from './fakes/fakeServer';

/** Renders RootNavigator with every real screen, for tests of the moves between stages. */
export async function renderApp(options: TestRuntimeOptions = {}) {
  const { runtime, store, server, publishSnapshot, restartRuntime } =
    await createTestRuntime(options);
  const navigation = createNavigationContainerRef();

  async function mountNavigator(activeRuntime: Runtime) {
    render(
      <GestureHandlerRootView>
        <RuntimeProvider runtime={activeRuntime}>
          <SafeAreaProvider>
            <NavigationContainer ref={navigation}>
              <RootNavigator />
            </NavigationContainer>
          </SafeAreaProvider>
        </RuntimeProvider>
      </GestureHandlerRootView>,
    );
    await act(() => advanceClock());
  }

  await mountNavigator(runtime);
  return {
    store,
    server,
    getRouteName: () => navigation.getCurrentRoute()?.name,
    publishSnapshot: (snapshot: SnapshotSections) => act(() => publishSnapshot(snapshot)),
    /** Answers route with body, and serves nextSnapshot from then on. */
    acceptWrite(route: string, body: unknown, nextSnapshot: SnapshotSections) {
      server.setResponse(route, () => {
        server.setSnapshot(nextSnapshot);
        return { body };
      });
    },
    async restartApp() {
      screen.unmount();
      await mountNavigator(await restartRuntime());
    },
  };
}
