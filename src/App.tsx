import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext } from './hooks/usePlatform';
import type { Platform } from './ports/platform';

export function createApp(platform: Platform): ComponentType {
  return function App(): ReactElement {
    return (
      <PlatformContext value={platform}>
        <SafeAreaProvider />
      </PlatformContext>
    );
  };
}
