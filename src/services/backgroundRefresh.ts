import type {AppRuntime} from '../runtime/appRuntime';

/** The work of one background wake-up, done by the same services as in the foreground. */
export async function runBackgroundRefresh(runtime: AppRuntime): Promise<void> {
  await runtime.synchronizer.synchronize();
}
