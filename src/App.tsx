import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary/ErrorBoundary';
import { ToastHost } from './components/Toast/ToastHost';
import { RuntimeProvider } from './context/RuntimeProvider';
import { ThemeProvider } from './context/ThemeProvider';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { Runtime } from './runtime/createRuntime';

export function App({ runtime }: { runtime: Runtime }) {
  return (
    <GestureHandlerRootView>
      <RuntimeProvider runtime={runtime}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <ErrorBoundary onError={runtime.platform.crashReporter.reportError}>
              <NavigationRoot />
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </RuntimeProvider>
    </GestureHandlerRootView>
  );
}
