import pg from 'pg';
import {SetupError} from '../setupError';

const CONNECTION_TIMEOUT_MS = 5000;

/** Opens a connection, or throws a `SetupError` that names the address without its password. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const problem =
      error instanceof pg.DatabaseError
        ? `refused the connection (${error.message})`
        : 'is unreachable';
    throw new SetupError(
      `PostgreSQL at ${client.host}:${client.port} ${problem}. ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}
