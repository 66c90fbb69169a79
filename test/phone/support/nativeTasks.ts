import { DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

const registeredNames = new Set<string>();
const resolversByEventId = new Map<string, (result: unknown) => void>();

/** The native halves of expo-background-task and expo-task-manager. */
export const nativeTaskModules = {
  ExpoBackgroundTask: {
    getStatusAsync: async () => STATUS_AVAILABLE,
    registerTaskAsync: async (name: string) => void registeredNames.add(name),
    unregisterTaskAsync: async (name: string) => void registeredNames.delete(name),
  },
  ExpoTaskManager: {
    EVENT_NAME,
    addListener() {},
    removeListeners() {},
    isTaskRegisteredAsync: async (name: string) => registeredNames.has(name),
    async notifyTaskFinishedAsync(_name: string, response: { eventId: string; result: unknown }) {
      resolversByEventId.get(response.eventId)!(response.result);
    },
  },
};

/** Runs each registered task as the system would, and returns the results that the app reports. */
export function runBackgroundTasks(): Promise<unknown[]> {
  return Promise.all(Array.from(registeredNames, runTask));
}

function runTask(taskName: string): Promise<unknown> {
  const eventId = String(resolversByEventId.size);
  return new Promise((resolve) => {
    resolversByEventId.set(eventId, resolve);
    DeviceEventEmitter.emit(EVENT_NAME, {
      data: {},
      error: null,
      executionInfo: { eventId, taskName },
    });
  });
}
