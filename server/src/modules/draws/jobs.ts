import type {JobDefinition} from '../../jobs/job';

export const DRAW_JOBS: JobDefinition[] = [];
