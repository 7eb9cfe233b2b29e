import {zodResolver} from '@hookform/resolvers/zod';
import type {Survey} from '@michikusa/core/contract/surveys';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {announceError} from '../../../components/feedback/toast';
import {saveDraft} from '../../../services/surveyDrafts';
import {createSurveyFormSchema} from '../../validation/surveyForm';
import {useRuntime} from '../common/useRuntime';

/** Starts from the stored draft if it was made for these questions, and stores every change. */
export function useSurveyForm({id, questions, questionsHash}: Survey) {
  const {surveyDrafts} = useRuntime().stores;
  const [initialDraft] = useState(() =>
    surveyDrafts.getState().drafts.find(draft => draft.surveyId === id),
  );
  const isDraftRestored = initialDraft?.questionsHash === questionsHash;
  const form = useForm({
    resolver: zodResolver(createSurveyFormSchema(questions)),
    defaultValues: {
      answers: isDraftRestored
        ? initialDraft.answers
        : questions.map(() => null),
    },
  });

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback({values}) {
          // The form mutates its array in place.
          const answers = [...values.answers];
          saveDraft(surveyDrafts, {surveyId: id, questionsHash, answers}).catch(
            announceError,
          );
        },
      }),
    [subscribe, surveyDrafts, id, questionsHash],
  );

  return {
    form,
    isDraftRestored,
    isDraftOutdated: initialDraft !== undefined && !isDraftRestored,
  };
}
