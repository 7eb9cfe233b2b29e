import type {JobDefinition} from '../../jobs/job';
import {endPastYears} from './endPastYears';

export const expirePointsJob: JobDefinition = {
  name: 'expire_points',
  // 00:00 JST on 1 April is one of these ticks. The others cost one query.
  schedule: '0 * * * *',
  run: endPastYears,
};

export const YEAR_END_JOBS: JobDefinition[] = [expirePointsJob];
