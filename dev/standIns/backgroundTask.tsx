import type { ReactElement } from 'react';
import type { BackgroundTask } from '../../src/ports/device';
import { createStoredState, usePreviewState } from '../shell/previewState';

const scheduledState = createStoredState('backgroundTaskScheduled', false);
let runTask: (() => Promise<void>) | undefined;

export const backgroundTask: BackgroundTask = {
  setHandler(handler) {
    runTask = handler;
  },
  scheduleTask: async () => scheduledState.setValue(true),
  cancelTask: async () => scheduledState.setValue(false),
};

export function BackgroundTaskControl(): ReactElement {
  const isScheduled = usePreviewState(scheduledState);
  return (
    <button disabled={!isScheduled} onClick={() => void runTask?.()}>
      Run background task
    </button>
  );
}
