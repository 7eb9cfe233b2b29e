import type {JobDefinition} from '../../jobs/job';
import {retryRecoveryNotices} from './recovery/notices';
import {scanForReview} from './review/scanForReview';

export const HELP_DESK_JOBS: JobDefinition[] = [
  // 04:30 in Japan.
  {name: 'scan_for_review', schedule: '30 19 * * *', run: scanForReview},
  {
    name: 'retry_recovery_notices',
    schedule: '40 * * * *',
    run: retryRecoveryNotices,
  },
];
