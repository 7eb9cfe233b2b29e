import type {Clock} from '@michikusa/core/clock';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Database} from './db/database';
import type {Mailer} from './ports/mailer';
import type {SmsSender} from './ports/smsSender';

export interface ServerSettings {
  /** Keys the hashes of codes and contacts. All servers of a city share it. */
  secretKey: string;
  /** Origin at which people reach the server, for links in messages. */
  publicUrl: string;
  /** Directory of the built back office. Without it, /admin is not served. */
  backofficeDirectory?: string;
  /** Leaflet tile template for the back office's maps. */
  mapTileUrl?: string;
  mapTileAttribution?: string;
}

/** Everything outside the server's own logic. An entry point builds it and hands it in. */
export interface ServerContext {
  db: Database;
  /** The pool beneath `db`, for the prepared statements of hot paths. */
  pool: pg.Pool;
  clock: Clock;
  mailer: Mailer;
  /** Null where the city has no SMS gateway. */
  smsSender: SmsSender | null;
  logger: Logger;
  settings: ServerSettings;
}
