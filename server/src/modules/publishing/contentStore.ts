import type {Database, DatabaseTransaction} from '../../db/database';

/** How one kind of content is read and written. Locking, versions and auditing are added by `contentChanges`. */
export interface ContentStore<Input, Detail> {
  /** The first part of its audit actions. */
  resource: string;
  table:
    | 'notices'
    | 'events'
    | 'courses'
    | 'surveys'
    | 'rewards'
    | 'schools'
    | 'groups';
  /** In bytes, where the largest valid input exceeds the server's default. */
  bodyLimit?: number;
  find(db: Database, id: string, now: Date): Promise<Detail | undefined>;
  insert(
    trx: DatabaseTransaction,
    id: string,
    input: Input,
    now: Date,
  ): Promise<unknown>;
  /** Runs with the row locked, and throws if the edit would corrupt walkers' records. */
  update(
    trx: DatabaseTransaction,
    previous: Detail,
    input: Input,
    now: Date,
  ): Promise<unknown>;
}

export interface ContentList<Summary, Query> {
  list(
    db: Database,
    query: Query,
    now: Date,
  ): Promise<{items: Summary[]; total: number}>;
}
