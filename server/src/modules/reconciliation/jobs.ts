import type {JobDefinition} from '../../jobs/job';

export const RECONCILIATION_JOBS: JobDefinition[] = [];
