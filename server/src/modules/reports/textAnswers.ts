import type {QuestionParams} from '@michikusa/core/contract/staff/reports';
import {suppressCount} from '@michikusa/core/rules/suppression';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {getSurvey} from './surveyResults';

/**
 * Written answers are read live, so that they disappear with their account. They are sorted by
 * text, which says nothing about who wrote them or when. `query` is null while they are hidden.
 */
export async function getTextAnswers(
  db: Database,
  {id, questionIndex}: QuestionParams,
) {
  const survey = await getSurvey(db, id);
  const {prompt} = requireFound(
    survey.questions[questionIndex],
    `Question ${questionIndex} of survey ${id}`,
  );
  const answers = db
    .selectFrom('surveyAnswers')
    .where('surveyId', '=', id)
    .where(
      sql`jsonb_typeof(answers -> ${questionIndex}::integer)`,
      '=',
      'string',
    );
  const {writerCount} = await answers
    .select(eb => eb.fn.countAll<number>().as('writerCount'))
    .executeTakeFirstOrThrow();
  const total = suppressCount(writerCount);
  const query = answers
    .select(
      sql<string>`(answers ->> ${questionIndex}::integer) collate "C"`.as(
        'text',
      ),
    )
    .orderBy('text');
  return {
    surveyTitle: survey.title,
    prompt,
    total,
    query: total === null ? null : query,
  };
}
