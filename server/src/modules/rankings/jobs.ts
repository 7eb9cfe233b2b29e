import type {JobDefinition} from '../../jobs/job';
import {computeRankings} from './computeRankings';

const computeRankingsJob: JobDefinition = {
  name: 'compute_rankings',
  schedule: '0 * * * *',
  run: computeRankings,
};

export const RANKING_JOBS: JobDefinition[] = [computeRankingsJob];
