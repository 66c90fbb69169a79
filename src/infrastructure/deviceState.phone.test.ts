import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';
import { backgroundTask } from './backgroundTask';
import { network } from './network';

jest.mock('expo-background-task');
jest.mock('expo-network');
jest.mock('expo-task-manager');

describe('appLifecycle', () => {
  test.each([
    [['inactive', 'active'], []],
    [
      ['inactive', 'background', 'active'],
      [false, true],
    ],
  ] as const)('the states %j are reported as %j', (states, expected) => {
    const listener = jest.fn();
    appLifecycle.subscribe(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    states.forEach((state) => emitState(state));
    expect(listener.mock.calls.flat()).toEqual(expected);
  });
});

describe('network', () => {
  test('a network without internet counts as online', async () => {
    jest
      .mocked(getNetworkStateAsync)
      .mockResolvedValue({ isConnected: true, isInternetReachable: false });
    expect(await network.isOnline()).toBe(true);
  });

  test('a change from Wi-Fi to mobile data is reported', () => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
    emitState({ isConnected: true, type: NetworkStateType.WIFI });
    emitState({ isConnected: true, type: NetworkStateType.CELLULAR });
    expect(listener.mock.calls.flat()).toEqual([true, true]);
  });

  test('a repeated state is reported once', () => {
    const listener = jest.fn();
    network.subscribe(listener);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
    [true, true, false].forEach((isConnected) => emitState({ isConnected }));
    expect(listener.mock.calls.flat()).toEqual([true, false]);
  });
});

describe('backgroundTask', () => {
  test('the defined task is the one that is scheduled', async () => {
    backgroundTask.setHandler(async () => {});
    await backgroundTask.scheduleTask();
    const [taskName] = jest.mocked(defineTask).mock.lastCall!;
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  });

  test('a rejected handler is reported to the system as failed', async () => {
    backgroundTask.setHandler(() => Promise.reject(new Error('Sync failed')));
    const [, runTask] = jest.mocked(defineTask).mock.lastCall!;
    expect(await runTask({} as never)).toBe(BackgroundTaskResult.Failed);
  });
});
