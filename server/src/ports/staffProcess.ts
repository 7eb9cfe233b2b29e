import type {ConnectionCounts} from '../db/database';

/** What the staff process reports to its parent. */
export interface StaffProcessStatus {
  url: string;
  connectionCounts: ConnectionCounts;
}

/** The second process of a server, which serves staff routes and runs the jobs. */
export interface StaffProcess {
  /** Null while the process is starting. */
  getStatus(): StaffProcessStatus | null;
  /** Rejects if the process does not start in time. */
  waitForUrl(): Promise<string>;
}
