import type {Cell} from '@michikusa/core/rules/suppression';
import {sql} from 'kysely';
import type {Database} from '../../../db/database';

export interface AnswerCount extends Cell {
  questionIndex: number;
  /** An option index or a scale value; null for a skipped question. */
  choice: number | null;
}

export interface SurveyFigures {
  respondentCount: number;
  answerCounts: AnswerCount[];
}

export async function computeSurveyFigures(
  db: Database,
  surveyId: string,
): Promise<SurveyFigures> {
  const {respondentCount} = await db
    .selectFrom('surveyAnswers')
    .select(eb => eb.fn.countAll<number>().as('respondentCount'))
    .where('surveyId', '=', surveyId)
    .executeTakeFirstOrThrow();
  // The path $[*] yields each element of an array, and any other value unchanged.
  const {rows: answerCounts} = await sql<AnswerCount>`
    select question_number - 1 as question_index, choice, count(*) as person_count
    from
      survey_answers,
      jsonb_array_elements(answers) with ordinality as question (answer, question_number),
      jsonb_path_query(answer, '$[*]') as choice
    where survey_id = ${surveyId} and jsonb_typeof(answer) <> 'string'
    group by question_index, choice`.execute(db);
  return {respondentCount, answerCounts};
}
