import {z} from 'zod';
import {LEDGER_KINDS} from '../points';
import {defineRoutes} from '../route';
import {reportRoutes} from './reports';
import {ADMINISTRATOR_ROLES} from './roles';

/** The back office lists this many. The `audit` command prints them all. */
export const MAX_STORED_DIFFERENCES = 500;

/** docs/correctness.md defines each kind. */
const DIFFERENCE_KINDS = [
  ...LEDGER_KINDS,
  'balance',
  'donationTickets',
  'entryTickets',
  'ticketBalance',
  'entrantCount',
  'drawTickets',
  'schoolPoints',
  'schoolSupporters',
  'settlementPoints',
  'settlementYen',
  'settlementTotalPoints',
  'settlementTotalYen',
] as const;

export const differenceSchema = z.object({
  kind: z.enum(DIFFERENCE_KINDS),
  walkerId: z.string().nullable(),
  fiscalYear: z.int().nullable(),
  /** A date, the id of a source record, or the name of a school or reward. */
  reference: z.string().nullable(),
  /** Recounted from the source records. */
  expected: z.int(),
  actual: z.int(),
});
export type Difference = z.infer<typeof differenceSchema>;

const resultSchema = z.object({
  finishedAt: z.string(),
  walkerCount: z.int(),
  differenceCount: z.int(),
});
export type ReconciliationResult = z.infer<typeof resultSchema>;

/** `isOverdue` means that a nightly run has been missed since. */
const latestResultSchema = resultSchema.extend({isOverdue: z.boolean()});
export type LatestResult = z.infer<typeof latestResultSchema>;

export const reconciliationRoutes = defineRoutes({
  getLatestResult: {
    method: 'GET',
    path: '/v1/staff/reconciliation',
    summary: 'The result of the latest recount of points, tickets and totals',
    access: reportRoutes.getDashboard.access,
    response: z.object({result: latestResultSchema.nullable()}),
  },
  listDifferences: {
    method: 'GET',
    path: '/v1/staff/reconciliation/differences',
    summary: `The first ${MAX_STORED_DIFFERENCES} differences of the latest recount`,
    access: ADMINISTRATOR_ROLES,
    response: z.object({differences: z.array(differenceSchema)}),
  },
});
