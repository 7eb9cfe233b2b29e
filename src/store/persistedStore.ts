import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../ports/keyValueStorage';

export interface StorageDefinition<State> {
  key: string;
  /** Every field has a `.catch` default, so `{}` parses and one damaged field spares the others. */
  schema: z.ZodType<State>;
  /** `account` state is wiped at sign-out; `device` state stays. */
  scope: 'account' | 'device';
  /** `migrations[n]` turns format version n + 1 into version n + 2. */
  migrations: readonly ((state: unknown) => unknown)[];
}

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** Updates the state at once, and resolves when it is on disk. */
  saveState(changes: Partial<State>): Promise<void>;
  resetState(): Promise<void>;
}

const envelopeSchema = z.object({version: z.int().min(1), state: z.unknown()});

function parseStoredState<State>(
  definition: StorageDefinition<State>,
  text: string,
): State | undefined {
  try {
    const {version, state} = envelopeSchema.parse(JSON.parse(text));
    const pendingMigrations = definition.migrations.slice(version - 1);
    return definition.schema.parse(
      pendingMigrations.reduce((current, migrate) => migrate(current), state),
    );
  } catch {
    // Text that is not even an envelope holds nothing to recover.
    return undefined;
  }
}

/** Rejects if the storage cannot be read, so that defaults never overwrite unread state. */
export async function loadPersistedStore<State extends object>(
  storage: KeyValueStorage,
  definition: StorageDefinition<State>,
): Promise<PersistedStore<State>> {
  const defaultState = definition.schema.parse({});
  const text = await storage.getItem(definition.key);
  const storedState =
    text === null ? undefined : parseStoredState(definition, text);
  const {setState, ...store} = createStore<State>(
    () => storedState ?? defaultState,
  );
  let lastWrite = Promise.resolve();

  function writeState(): Promise<void> {
    const envelope = {
      version: definition.migrations.length + 1,
      state: store.getState(),
    };
    return storage.setItem(definition.key, JSON.stringify(envelope));
  }

  function saveState(changes: Partial<State>): Promise<void> {
    setState(changes);
    // Writes run one at a time, so that an older state cannot land last.
    lastWrite = lastWrite.then(writeState, writeState);
    return lastWrite;
  }

  return {...store, saveState, resetState: () => saveState(defaultState)};
}
