import type {Database, DatabaseTransaction} from './database';

/** Every query of `read` sees the database as it was at the first one. */
export function readSnapshot<Result>(
  db: Database,
  read: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
