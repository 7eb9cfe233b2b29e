import {isDeepStrictEqual} from 'node:util';
import {ApiError} from '@michikusa/core/contract/errors';
import type {Publication} from '@michikusa/core/contract/staff/content';
import {
  staffSurveyRoutes,
  type SurveyInput,
} from '@michikusa/core/contract/staff/surveys';
import {surveyQuestionsSchema} from '@michikusa/core/contract/surveyQuestions';
import {SURVEY_POINTS} from '@michikusa/core/rules/awards';
import type {FastifyInstance} from 'fastify';
import type {Selectable} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import type {DB} from '../../db/schema';
import {addContentRoutes} from './addContentRoutes';
import {
  createPublicationList,
  resolvePublishAt,
  withPublication,
} from './publication';
import {selectUsageCount} from './selectUsageCount';

const SURVEY_BODY_LIMIT_BYTES = 512 * 1024;

function selectSurveys(db: Database) {
  return db
    .selectFrom('surveys')
    .selectAll()
    .select(selectUsageCount('surveys', 'surveyAnswers', 'surveyId'));
}

function toSurvey(
  row: Selectable<DB['surveys']> & {usageCount: number},
  now: Date,
) {
  return {
    ...withPublication(row, now),
    closesAt: row.closesAt.toISOString(),
    questions: surveyQuestionsSchema.parse(row.questions),
  };
}

function toColumns(input: SurveyInput, now: Date, previous?: Publication) {
  const {status, questions, ...columns} = input;
  return {
    ...columns,
    questions: JSON.stringify(questions),
    publishAt: resolvePublishAt({input, previous, endsAt: input.closesAt}, now),
  };
}

export function addSurveyRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addContentRoutes(app, context, staffSurveyRoutes, {
    resource: 'surveys',
    table: 'surveys',
    bodyLimit: SURVEY_BODY_LIMIT_BYTES,
    list: createPublicationList(selectSurveys, toSurvey),

    async find(db, id, now) {
      const row = await selectSurveys(db)
        .where('id', '=', id)
        .executeTakeFirst();
      return row && toSurvey(row, now);
    },

    async insert(trx, id, input, now) {
      await trx
        .insertInto('surveys')
        .values({...toColumns(input, now), id, points: SURVEY_POINTS})
        .execute();
    },

    async update(trx, previous, input, now) {
      // Answers refer to questions and options by index.
      if (
        previous.usageCount > 0 &&
        !isDeepStrictEqual(previous.questions, input.questions)
      ) {
        throw new ApiError(
          'survey_has_answers',
          `questions cannot change: survey ${previous.id} has answers`,
        );
      }
      await trx
        .updateTable('surveys')
        .set(toColumns(input, now, previous))
        .where('id', '=', previous.id)
        .execute();
    },
  });
}
