import type {SurveyResults} from '@michikusa/core/contract/staff/reports';
import {
  SCALE_VALUES,
  surveyQuestionsSchema,
  type SurveyQuestion,
} from '@michikusa/core/contract/surveyQuestions';
import {
  findHiddenCells,
  suppressCount,
} from '@michikusa/core/rules/suppression';
import {sql} from 'kysely';
import type {Database} from '../../db/database';
import {requireFound} from '../../http/requireFound';
import {selectSnapshots} from './figures/snapshots';
import type {AnswerCount} from './figures/surveyFigures';
import type {ReportTexts} from './tables/texts';

type ChoiceQuestion = Exclude<SurveyQuestion, {type: 'text'}>;

interface Choice extends Pick<AnswerCount, 'choice'> {
  label: string;
}

function listAnswerChoices(question: ChoiceQuestion): Choice[] {
  switch (question.type) {
    case 'singleChoice':
    case 'multipleChoice':
      return question.options.map((label, choice) => ({label, choice}));
    case 'scale': {
      const suffixes = new Map([
        [SCALE_VALUES.at(0), ` ${question.minLabel}`],
        [SCALE_VALUES.at(-1), ` ${question.maxLabel}`],
      ]);
      return SCALE_VALUES.map(choice => ({
        choice,
        label: `${choice}${suffixes.get(choice) ?? ''}`,
      }));
    }
  }
}

function listAnswerCells(
  question: ChoiceQuestion,
  counts: AnswerCount[],
  texts: ReportTexts,
) {
  const choices = listAnswerChoices(question);
  if (!question.isRequired) {
    choices.push({choice: null, label: texts.skipped});
  }
  return choices.map(({choice, label}) => ({
    label,
    personCount:
      counts.find(count => count.choice === choice)?.personCount ?? 0,
  }));
}

export function listComputedSurveys(db: Database) {
  return db
    .selectFrom('surveys')
    .innerJoin('reportSnapshots', join =>
      join
        .on('kind', '=', 'survey')
        .on('key', '=', sql<string>`surveys.id::text`),
    )
    .select(['id', 'title'])
    .orderBy('closesAt', 'desc')
    .orderBy('id')
    .execute();
}

export async function getSurvey(db: Database, surveyId: string) {
  const survey = requireFound(
    await db
      .selectFrom('surveys')
      .select(['id', 'title', 'questions'])
      .where('id', '=', surveyId)
      .executeTakeFirst(),
    `Survey ${surveyId}`,
  );
  return {...survey, questions: surveyQuestionsSchema.parse(survey.questions)};
}

export async function getSurveyResults(
  db: Database,
  surveyId: string,
  texts: ReportTexts,
): Promise<SurveyResults> {
  const survey = await getSurvey(db, surveyId);
  const {figures, computedAt} = requireFound(
    await selectSnapshots(db, 'survey')
      .where('key', '=', surveyId)
      .executeTakeFirst(),
    `A report for survey ${surveyId}`,
  );
  const respondentCount = suppressCount(figures.respondentCount);
  const questions = survey.questions.map((question, questionIndex) => {
    if (question.type === 'text') {
      return {prompt: question.prompt, table: null};
    }
    const counts = figures.answerCounts.filter(
      count => count.questionIndex === questionIndex,
    );
    const cells = listAnswerCells(question, counts, texts);
    const hiddenCells = findHiddenCells(cells, respondentCount === null);
    return {
      prompt: question.prompt,
      table: {
        labelHeader: texts.answer,
        valueHeaders: [texts.respondents],
        rows: cells.map(cell => ({
          label: cell.label,
          values: [hiddenCells.has(cell) ? null : cell.personCount],
        })),
      },
    };
  });
  return {
    ...survey,
    questions,
    respondentCount,
    computedAt: computedAt.toISOString(),
  };
}
