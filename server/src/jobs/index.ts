import {DRAW_JOBS} from '../modules/draws/jobs';
import {HELP_DESK_JOBS} from '../modules/helpDesk/jobs';
import {RANKING_JOBS} from '../modules/rankings/jobs';
import {RECONCILIATION_JOBS} from '../modules/reconciliation/jobs';
import {REPORT_JOBS} from '../modules/reports/jobs';
import {YEAR_END_JOBS} from '../modules/yearEnd/jobs';
import type {JobDefinition} from './job';
import {purgeExpiredJob} from './purgeExpired';

export const JOBS: JobDefinition[] = [
  ...YEAR_END_JOBS,
  ...RANKING_JOBS,
  ...DRAW_JOBS,
  ...REPORT_JOBS,
  ...HELP_DESK_JOBS,
  ...RECONCILIATION_JOBS,
  purgeExpiredJob,
];
