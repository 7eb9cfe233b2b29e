import {z} from 'zod';
import {defineRoutes} from './route';

export const LEDGER_KINDS = [
  'steps',
  'realCourse',
  'virtualCourse',
  'stamp',
  'event',
  'share',
  'survey',
  'welcome',
  'adjustment',
  'donation',
  'expiry',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const LEDGER_FILTERS = ['all', 'earned', 'donated', 'expired'] as const;
export type LedgerFilter = (typeof LEDGER_FILTERS)[number];

export const LEDGER_KINDS_BY_FILTER: Record<
  LedgerFilter,
  readonly LedgerKind[]
> = {
  all: LEDGER_KINDS,
  earned: LEDGER_KINDS.filter(kind => kind !== 'donation' && kind !== 'expiry'),
  donated: ['donation'],
  expired: ['expiry'],
};

export const pointSummarySchema = z.object({
  balance: z.int(),
  tickets: z.int(),
  /** The last day on which `balance` can be donated. */
  expiresOn: z.string(),
});
export type PointSummary = z.infer<typeof pointSummarySchema>;

export const ledgerEntrySchema = z.object({
  id: z.int(),
  kind: z.enum(LEDGER_KINDS),
  amount: z.int(),
  /** The day the entry is about, which can precede `createdAt`. */
  date: z.string(),
  /** The threshold for `steps`, the reason for `adjustment`, otherwise a school's name or a title. */
  label: z.string().nullable(),
  fiscalYear: z.int(),
  createdAt: z.string(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerQuerySchema = z.object({
  filter: z.enum(LEDGER_FILTERS).default('all'),
  cursor: z.coerce.number<number>().int().min(1).optional(),
  limit: z.coerce.number<number>().int().min(1).max(100).default(30),
});
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>;

export const ledgerPageSchema = z.object({
  entries: z.array(ledgerEntrySchema),
  nextCursor: z.int().nullable(),
});
export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const pointRoutes = defineRoutes({
  getSummary: {
    method: 'GET',
    path: '/v1/points',
    summary: "This fiscal year's balance, and the tickets in hand",
    access: 'walker',
    response: pointSummarySchema,
  },
  listLedgerEntries: {
    method: 'GET',
    path: '/v1/points/ledger',
    summary: 'A page of the ledger, newest first',
    access: 'walker',
    query: ledgerQuerySchema,
    response: ledgerPageSchema,
  },
});
