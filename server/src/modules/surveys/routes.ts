import {surveyRoutes} from '@michikusa/core/contract/surveys';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getSurvey, listSurveys} from './queries';
import {answerSurvey} from './answerSurvey';

export function registerSurveyRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;
  addRoute(app, surveyRoutes.listSurveys, async ({walkerId}) => ({
    surveys: await listSurveys(db, walkerId, clock.now()),
  }));
  addRoute(app, surveyRoutes.getSurvey, ({walkerId, params}) =>
    getSurvey(db, walkerId, params.id, clock.now()),
  );
  addRoute(app, surveyRoutes.answerSurvey, ({walkerId, params, body}) =>
    answerSurvey(context, walkerId, params.id, body),
  );
}
