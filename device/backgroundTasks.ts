import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type {StepSource} from '../src/ports/stepSource';
import {isInForeground, subscribeToForeground} from './foreground';

// No network is required: an offline run still queues steps before the sensor's record expires.
const FETCH_OPTIONS = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  enableHeadless: true,
  startOnBoot: true,
};

/** Runs `refresh` on the system's periodic wake-ups, and when the health store reports steps in the background. */
export function registerBackgroundRefresh(
  stepSource: StepSource,
  refresh: () => Promise<void>,
): void {
  // No screen can show a failure here, and the next wake-up repeats the work.
  const attemptRefresh = () => refresh().catch(() => undefined);

  async function runTask(taskId: string): Promise<void> {
    await attemptRefresh();
    BackgroundFetch.finish(taskId);
  }

  function scheduleTasks(): void {
    // Rejects when the walker has turned background refresh off.
    BackgroundFetch.configure(FETCH_OPTIONS, runTask, taskId =>
      BackgroundFetch.finish(taskId),
    ).catch(() => undefined);
  }

  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  if (Platform.OS === 'ios' || isInForeground()) {
    scheduleTasks();
  } else {
    // A headless Android process must not reschedule the job that started it.
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe();
      scheduleTasks();
    });
  }

  stepSource.subscribe(() => {
    if (!isInForeground()) {
      void attemptRefresh();
    }
  });
}
