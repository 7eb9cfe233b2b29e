import type {JobDefinition} from '../../jobs/job';
import {computeReports} from './figures/computeReports';

export const computeReportsJob: JobDefinition = {
  name: 'compute_reports',
  // 05:10 in Japan.
  schedule: '10 20 * * *',
  run: computeReports,
};

export const REPORT_JOBS: JobDefinition[] = [computeReportsJob];
