import pg from 'pg';

export const FOREIGN_KEY_VIOLATION = '23503';
export const UNIQUE_VIOLATION = '23505';

/** A `catch` handler that replaces the database error with code `sqlState` and rethrows any other. */
export function mapViolation(sqlState: string, createError: () => Error) {
  return (error: unknown): never => {
    throw error instanceof pg.DatabaseError && error.code === sqlState
      ? createError()
      : error;
  };
}
