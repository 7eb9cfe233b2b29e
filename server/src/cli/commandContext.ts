import type {ServerContext} from '../context';

/** What operator commands need. They take only `DATABASE_URL`, and send no messages. */
export type CommandContext = Pick<
  ServerContext,
  'db' | 'pool' | 'clock' | 'logger'
>;

/** Connects to the migrated database for the duration of `action`. Commands that need none never call it. */
export type RunWithDatabase = <Result>(
  action: (context: CommandContext) => Promise<Result>,
) => Promise<Result>;
