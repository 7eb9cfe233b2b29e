import {
  SCALE_VALUES,
  type SurveyAnswer,
  type SurveyQuestion,
} from '../contract/surveyQuestions';

/** Gives equal answers one form: null when blank, and option indexes in ascending order. */
export function normalizeAnswer(answer: SurveyAnswer): SurveyAnswer {
  if (Array.isArray(answer)) {
    return answer.length > 0
      ? [...answer].sort((first, second) => first - second)
      : null;
  }
  return typeof answer === 'string' ? answer.trim() || null : answer;
}

function isOptionIndex(options: string[], answer: SurveyAnswer): boolean {
  return typeof answer === 'number' && options[answer] !== undefined;
}

function isValidAnswer(
  question: SurveyQuestion,
  answer: SurveyAnswer,
): boolean {
  if (answer === null) {
    return !question.isRequired;
  }
  switch (question.type) {
    case 'singleChoice':
      return isOptionIndex(question.options, answer);
    case 'multipleChoice':
      return (
        Array.isArray(answer) &&
        new Set(answer).size === answer.length &&
        answer.every(index => isOptionIndex(question.options, index))
      );
    case 'scale':
      return SCALE_VALUES.some(value => value === answer);
    case 'text':
      return typeof answer === 'string';
  }
}

/** The indexes at which an answer is missing, has no question, or does not fit its question. */
export function listInvalidAnswerIndexes(
  questions: SurveyQuestion[],
  answers: SurveyAnswer[],
): number[] {
  const length = Math.max(questions.length, answers.length);
  return Array.from({length}, (_value, index) => index).filter(index => {
    const question = questions[index];
    const answer = answers[index];
    return (
      question === undefined ||
      answer === undefined ||
      !isValidAnswer(question, normalizeAnswer(answer))
    );
  });
}
