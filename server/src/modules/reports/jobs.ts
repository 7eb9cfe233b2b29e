import type {JobDefinition} from '../../jobs/job';

export const REPORT_JOBS: JobDefinition[] = [];
