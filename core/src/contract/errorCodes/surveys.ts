export const SURVEYS_ERROR_STATUSES = {
  invalid_survey_answer: 400,
  survey_already_answered: 409,
  survey_changed: 409,
  survey_closed: 409,
} as const;
