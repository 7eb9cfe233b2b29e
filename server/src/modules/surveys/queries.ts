import {hash} from 'node:crypto';
import {
  surveyAnswersSchema,
  surveyQuestionsSchema,
} from '@michikusa/core/contract/surveyQuestions';
import type {Survey, SurveySummary} from '@michikusa/core/contract/surveys';
import {addMilliseconds, DAY_MS} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';

const CLOSED_LISTING_DURATION_MS = 180 * DAY_MS;
const MAX_LISTED_SURVEYS = 100;

function selectSummaries(db: Database, walkerId: string, now: Date) {
  const status = sql<SurveySummary['status']>`
    case when answers is not null then 'answered' when closes_at <= ${now} then 'closed' else 'open' end`;
  return db
    .selectFrom('surveys')
    .leftJoin('surveyAnswers', join =>
      join.onRef('surveyId', '=', 'surveys.id').on('walkerId', '=', walkerId),
    )
    .select(['id', 'title', 'points', 'closesAt', status.as('status')])
    .select(sql<number>`jsonb_array_length(questions)`.as('questionCount'))
    .where('publishAt', '<=', now);
}

export async function listSurveys(
  db: Database,
  walkerId: string,
  now: Date,
): Promise<SurveySummary[]> {
  const rows = await selectSummaries(db, walkerId, now)
    .where('closesAt', '>', addMilliseconds(now, -CLOSED_LISTING_DURATION_MS))
    .orderBy(
      sql`case when answers is null and closes_at > ${now} then closes_at end`,
    )
    .orderBy('closesAt', 'desc')
    .orderBy('id')
    .limit(MAX_LISTED_SURVEYS)
    .execute();
  return rows.map(row => ({...row, closesAt: row.closesAt.toISOString()}));
}

export async function getSurvey(
  db: Database,
  walkerId: string,
  surveyId: string,
  now: Date,
): Promise<Survey> {
  const row = requireFound(
    await selectSummaries(db, walkerId, now)
      .select(['description', 'questions', 'answers'])
      .where('id', '=', surveyId)
      .executeTakeFirst(),
    `Survey ${surveyId}`,
  );
  // Parsing fixes the order of keys, so equal questions have equal hashes.
  const questions = surveyQuestionsSchema.parse(row.questions);
  return {
    ...row,
    closesAt: row.closesAt.toISOString(),
    questions,
    questionsHash: hash('sha256', JSON.stringify(questions)),
    answers: surveyAnswersSchema.nullable().parse(row.answers),
  };
}
