import type {JobDefinition} from '../../jobs/job';
import {runReconciliation} from './runReconciliation';

const reconcileLedgerJob: JobDefinition = {
  name: 'reconcile_ledger',
  // 02:40 in Japan.
  schedule: '40 17 * * *',
  async run(context) {
    const {differenceCount} = await runReconciliation(context);
    // Throwing would retry a run that can only find the same differences.
    if (differenceCount > 0) {
      context.logger.error(
        {differenceCount},
        'Reconciliation found differences',
      );
    }
  },
};

export const RECONCILIATION_JOBS: JobDefinition[] = [reconcileLedgerJob];
