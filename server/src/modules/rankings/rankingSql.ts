import type {WalkerScope} from '@michikusa/core/contract/rankings';

/** Needs `walkers` and `profiles` in scope. */
export const IS_RANKABLE_SQL =
  '(walkers.suspended_at is null and not profiles.is_excluded_from_rankings)';

/** The order and frame of a ranking window: `last_value(steps)` over it is the next higher total. */
export const HIGHER_TOTALS_SQL =
  'order by steps desc groups between unbounded preceding and 1 preceding';

/** For each scope, the column prefix in `walker_ranks` and the expression that splits it into lists. */
export const SCOPE_SQL: Record<WalkerScope, {prefix: string; segment: string}> =
  {
    overall: {prefix: 'overall', segment: "''::text"},
    ageBand: {prefix: 'age_band', segment: 'age_band'},
    area: {prefix: 'area', segment: 'area_id'},
  };
