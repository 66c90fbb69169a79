import { configureStore } from '@reduxjs/toolkit';
import { configure, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { UiProvider } from '../../src/components';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/settings/settings';
import { PlatformContext } from '../../src/hooks/usePlatform';
import type { Platform } from '../../src/ports/platform';
import { settingsSlice } from '../../src/redux/settingsSlice';
import { createTestPlatform } from './testPlatform';

// The default of one second is too short on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

interface UiOptions {
  settings?: Partial<Settings>;
  platform?: Partial<Platform>;
}

/** Renders components that need no session, in English unless `settings` say otherwise. */
export async function renderWithUi(
  children: ReactNode,
  { settings, platform }: UiOptions = {},
): Promise<void> {
  const store = configureStore({
    reducer: { settings: settingsSlice.reducer },
    preloadedState: { settings: { ...DEFAULT_SETTINGS, language: 'en' as const, ...settings } },
  });
  render(
    <Provider store={store}>
      <PlatformContext value={createTestPlatform(platform)}>
        <UiProvider>
          <View testID="content">{children}</View>
        </UiProvider>
      </PlatformContext>
    </Provider>,
  );
  await screen.findByTestId('content');
}
