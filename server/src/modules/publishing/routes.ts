import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addCompanyRoutes} from './companies';
import {addCourseRoutes} from './courses';
import {addEventRoutes} from './events';
import {addNoticeRoutes} from './notices';
import {addRewardRoutes} from './rewards';
import {addSchoolRoutes} from './schools';
import {addSurveyRoutes} from './surveys';

export function registerPublishingRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addCompanyRoutes(app, context);
  addCourseRoutes(app, context);
  addEventRoutes(app, context);
  addNoticeRoutes(app, context);
  addRewardRoutes(app, context);
  addSchoolRoutes(app, context);
  addSurveyRoutes(app, context);
}
