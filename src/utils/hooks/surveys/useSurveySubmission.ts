import type {SurveySubmission} from '@michikusa/core/contract/surveys';
import {useMutation} from '@tanstack/react-query';
import {deleteDraft} from '../../../services/surveyDrafts';
import {useRuntime} from '../common/useRuntime';

export function useSurveySubmission(id: string) {
  const {api, stores} = useRuntime();
  return useMutation({
    mutationKey: ['surveySubmission', id],
    mutationFn: (body: SurveySubmission) =>
      api.surveys.answerSurvey({params: {id}, body}),
    // A failed write must not turn accepted answers into an error; the leftover draft is never shown.
    onSuccess: () =>
      deleteDraft(stores.surveyDrafts, id).catch(() => undefined),
  });
}
