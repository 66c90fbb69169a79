import { configureStore } from '@reduxjs/toolkit';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestPlatform } from '../../../test/support/testPlatform';
import { Text, UiProvider } from '../../components';
import { DEFAULT_SETTINGS } from '../../domain/settings/settings';
import { PlatformContext } from '../../hooks/usePlatform';
import { SessionManagerContext } from '../../hooks/useSession';
import { settingsSlice } from '../../redux/settingsSlice';
import { syncSlice } from '../../redux/syncSlice';
import type { SessionManager } from '../../services/session/sessionManager';
import { BiometricGate, LOCK_DELAY_MS } from './BiometricGate';

async function renderGate({ isRestored = false, biometricLock = true, session = {} }) {
  let nowMs = 0;
  let reportForeground: ((isInForeground: boolean) => void) | undefined;
  const authenticateUser = jest.fn(async () => false);
  const platform = createTestPlatform({
    biometrics: { isAvailable: async () => true, authenticateUser },
    clock: { getNow: () => new Date(nowMs) },
  });
  platform.appLifecycle.subscribe = (listener) => {
    reportForeground = listener;
    return () => undefined;
  };
  const store = configureStore({
    reducer: { settings: settingsSlice.reducer, sync: syncSlice.reducer },
    preloadedState: { settings: { ...DEFAULT_SETTINGS, biometricLock } },
  });
  const state = { status: 'signedIn', isRestored, session };
  const sessionManager = { getState: () => state } as SessionManager;

  render(
    <Provider store={store}>
      <PlatformContext value={platform}>
        <SessionManagerContext value={sessionManager}>
          <UiProvider>
            <BiometricGate>
              <Text>Customer data</Text>
            </BiometricGate>
          </UiProvider>
        </SessionManagerContext>
      </PlatformContext>
    </Provider>,
  );
  await screen.findByText('Customer data', { includeHiddenElements: true }, { timeout: 10_000 });

  return {
    authenticateUser,
    leaveApp: (durationMs: number) =>
      act(async () => {
        reportForeground?.(false);
        nowMs += durationMs;
        reportForeground?.(true);
      }),
  };
}

function isContentShown() {
  return screen.queryByText('Customer data') !== null;
}

test('locks a restored session until the prompt succeeds', async () => {
  const { authenticateUser } = await renderGate({ isRestored: true });
  expect(isContentShown()).toBe(false);

  authenticateUser.mockResolvedValue(true);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));

  expect(isContentShown()).toBe(true);
});

test('locks when the system recreates the screen after a sign-in with the password', async () => {
  const session = {};
  await renderGate({ session });
  screen.unmount();

  await renderGate({ session });

  expect(isContentShown()).toBe(false);
});

test.each([
  ['stays open after a short absence', LOCK_DELAY_MS - 1, true],
  ['locks after a long absence', LOCK_DELAY_MS, false],
  ['locks after the clock was set back', -LOCK_DELAY_MS, false],
])('%s', async (_title, absenceMs, expectedIsShown) => {
  const { leaveApp } = await renderGate({});
  await leaveApp(absenceMs);
  expect(isContentShown()).toBe(expectedIsShown);
});

test('never locks while the setting is off', async () => {
  const { leaveApp } = await renderGate({ isRestored: true, biometricLock: false });
  await leaveApp(LOCK_DELAY_MS);
  expect(isContentShown()).toBe(true);
});
