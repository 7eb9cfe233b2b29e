import type {ServerContext} from '../context';

export interface JobDefinition {
  /** The graphile-worker task identifier, in snake_case. */
  name: string;
  /** A cron expression in UTC. Omitted by jobs that only run when enqueued. */
  schedule?: string;
  /** Must be safe to repeat and to interrupt. Throwing schedules a retry with backoff. */
  run(context: ServerContext, payload: unknown): Promise<void>;
}
