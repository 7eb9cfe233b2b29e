import {ApiError} from '@michikusa/core/contract/errors';
import {sql, type Selectable} from 'kysely';
import type {DatabaseTransaction} from '../db/database';
import type {DB} from '../db/schema';

export function createIdReusedError(id: string): ApiError {
  return new ApiError(
    'request_id_reused',
    `id ${id} was already used for a different request`,
  );
}

/** Refuses a repeated request id unless every field of `request` equals the stored one. */
export function assertSameRequest<Request extends {id: string}>(
  request: Request,
  stored: Record<keyof Request, unknown>,
): void {
  const fieldNames = Object.keys(request) as (keyof Request)[];
  if (fieldNames.some(name => request[name] !== stored[name])) {
    throw createIdReusedError(request.id);
  }
}

/** The row that an earlier attempt of `request` stored, if any. The caller holds the walker's lock. */
export async function findEarlierAttempt<Table extends keyof DB>(
  trx: DatabaseTransaction,
  table: Table,
  request: Partial<Selectable<DB[Table]>> & {id: string; walkerId: string},
): Promise<Selectable<DB[Table]> | undefined> {
  const {rows} = await sql<
    Selectable<DB[Table]> & Record<keyof typeof request, unknown>
  >`
    select * from ${sql.table(table)} where id = ${request.id}`.execute(trx);
  const [stored] = rows;
  if (stored) {
    assertSameRequest(request, stored);
  }
  return stored;
}
