import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext } from './context/PlatformContext';
import type { AppPlatform } from './platform/types';

export function App({ platform }: { platform: AppPlatform }) {
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider />
    </PlatformContext>
  );
}
