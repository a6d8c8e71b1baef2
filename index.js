import { AppRegistry } from 'react-native';
import { name as componentName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/createNativePlatform';
import { createRuntime } from './src/runtime/createRuntime';

// Created outside React: a notification button starts the process without mounting a component.
const runtime = createRuntime(createNativePlatform());

function Root() {
  return <App runtime={runtime} />;
}

AppRegistry.registerComponent(componentName, () => Root);
