import {isDeepStrictEqual} from 'node:util';
import {ApiError} from '@michikusa/core/contract/errors';
import type {
  Survey,
  SurveyReceipt,
  SurveySubmission,
} from '@michikusa/core/contract/surveys';
import {
  listInvalidAnswerIndexes,
  normalizeAnswer,
} from '@michikusa/core/rules/surveyAnswers';
import type {ServerContext} from '../../context';
import {getPointSummary} from '../../ledger/balances';
import {lockWalker, postLedgerEntry} from '../../ledger/postings';
import {getSurvey} from './queries';

function assertAcceptable(survey: Survey, submission: SurveySubmission): void {
  if (survey.status === 'answered') {
    throw new ApiError(
      'survey_already_answered',
      `Survey ${survey.id} already has other answers from this walker`,
    );
  }
  if (survey.status === 'closed') {
    throw new ApiError(
      'survey_closed',
      `Survey ${survey.id} closed at ${survey.closesAt}`,
    );
  }
  if (submission.questionsHash !== survey.questionsHash) {
    throw new ApiError(
      'survey_changed',
      `questionsHash does not match the questions of survey ${survey.id}`,
    );
  }
  const [invalidIndex] = listInvalidAnswerIndexes(
    survey.questions,
    submission.answers,
  );
  if (invalidIndex !== undefined) {
    throw new ApiError(
      'invalid_survey_answer',
      `answers[${invalidIndex}] is missing or does not fit its question`,
      {questionNumber: invalidIndex + 1},
    );
  }
}

export function answerSurvey(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  walkerId: string,
  surveyId: string,
  submission: SurveySubmission,
): Promise<SurveyReceipt> {
  const answers = submission.answers.map(normalizeAnswer);
  return db.transaction().execute(async trx => {
    await lockWalker(trx, walkerId);
    // Staff edit under an exclusive lock, so the questions cannot change before this commits.
    await trx
      .selectFrom('surveys')
      .select('id')
      .where('id', '=', surveyId)
      .forShare()
      .execute();
    const now = clock.now();
    const survey = await getSurvey(trx, walkerId, surveyId, now);

    const isRepeatedRequest = isDeepStrictEqual(survey.answers, answers);
    if (isRepeatedRequest) {
      const {balance} = await getPointSummary(trx, walkerId, now);
      return {pointsAwarded: survey.points, balance};
    }

    assertAcceptable(survey, submission);
    await trx
      .insertInto('surveyAnswers')
      .values({
        walkerId,
        surveyId,
        answers: JSON.stringify(answers),
        pointsAwarded: survey.points,
        createdAt: now,
      })
      .execute();
    const {postedAmount, balance} = await postLedgerEntry(
      trx,
      {
        walkerId,
        kind: 'survey',
        refId: surveyId,
        amount: survey.points,
        label: survey.title,
      },
      now,
    );
    return {pointsAwarded: postedAmount, balance};
  });
}
