import {fork} from 'node:child_process';
import {EventEmitter, once} from 'node:events';
import type {StaffProcess, StaffProcessStatus} from '../src/ports/staffProcess';
import type {Service} from '../src/superviseService';

const START_TIMEOUT_MS = 30_000;

// A fixed threshold makes glibc return the large buffers of scrypt and image decoding to the system.
const ALLOCATOR_VARIABLES = {MALLOC_MMAP_THRESHOLD_: String(128 * 1024)};

/** `startProcess` runs the bundle at `entryPath`, and may be called again after it has exited. */
export function createStaffProcess(
  entryPath: string,
): StaffProcess & {startProcess(): Promise<Service>} {
  const events = new EventEmitter().setMaxListeners(Infinity);
  let status: StaffProcessStatus | null = null;

  async function startProcess(): Promise<Service> {
    const child = fork(entryPath, {
      env: {...ALLOCATOR_VARIABLES, ...process.env},
    });
    child.on('message', (message: StaffProcessStatus) => {
      status = message;
      events.emit('status', message);
    });
    child.on('disconnect', () => {
      status = null;
    });
    const exit = once(child, 'exit');
    return {
      promise: exit.then(([exitCode, signal]) => {
        if (exitCode !== 0) {
          throw new Error(`The process exited with ${exitCode ?? signal}`);
        }
      }),
      async stop() {
        child.kill();
        await exit;
      },
    };
  }

  async function waitForUrl(): Promise<string> {
    if (status) {
      return status.url;
    }
    const [{url}] = await once(events, 'status', {
      signal: AbortSignal.timeout(START_TIMEOUT_MS),
    });
    return url;
  }

  return {startProcess, waitForUrl, getStatus: () => status};
}
