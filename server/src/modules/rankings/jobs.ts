import type {JobDefinition} from '../../jobs/job';

export const RANKING_JOBS: JobDefinition[] = [];
