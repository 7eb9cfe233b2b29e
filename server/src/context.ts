import type {Clock} from '@michikusa/core/clock';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Registry} from 'prom-client';
import type {Database} from './db/database';
import type {Mailer} from './ports/mailer';
import type {SmsSender} from './ports/smsSender';
import type {StaffProcess} from './ports/staffProcess';

export interface LoadLimits {
  maxEventLoopDelayMs: number;
  /** Queries waiting for a connection of the walkers' pool. */
  maxQueuedQueries: number;
}

export interface ServerSettings {
  /** Keys the hashes of codes and contacts. All servers of a city share it. */
  secretKey: string;
  /** Origin at which people reach the server, for links in messages. */
  publicUrl: string;
  /** Directory of the built back office. Without it, /admin is not served. */
  backofficeDirectory?: string;
  /** The bundle of the import parser. A server that runs from source, at the repository root, omits it. */
  importParserPath?: string;
  /** Leaflet tile template for the back office's maps. */
  mapTileUrl?: string;
  mapTileAttribution?: string;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
  /** For one walker or staff member, on each server. */
  maxRequestsPerMinute?: number;
  /** For the public routes, per client address, on each server. */
  maxAnonymousRequestsPerMinute?: number;
  /** For all servers together, per day in Japan. */
  maxSmsPerDay?: number;
  /** Without it, no request is shed. */
  loadLimits?: LoadLimits;
}

/** Everything outside the server's own logic. An entry point builds it and hands it in. */
export interface ServerContext {
  db: Database;
  /** The pool beneath `db`, for the prepared statements of hot paths. */
  pool: pg.Pool;
  /** Without it, this process serves the staff routes itself. */
  staffProcess?: StaffProcess;
  clock: Clock;
  mailer: Mailer;
  /** Null where the city has no SMS gateway. */
  smsSender: SmsSender | null;
  logger: Logger;
  /** Without it, no metrics are collected. */
  metricsRegistry?: Registry;
  settings: ServerSettings;
}
