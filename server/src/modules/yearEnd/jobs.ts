import type {JobDefinition} from '../../jobs/job';

export const YEAR_END_JOBS: JobDefinition[] = [];
