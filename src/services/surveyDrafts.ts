import {normalizeAnswer} from '@michikusa/core/rules/surveyAnswers';
import type {AppStores} from '../store/appStores';
import type {SurveyDraft} from '../store/surveyDrafts';

type DraftStore = AppStores['surveyDrafts'];

const MAX_DRAFTS = 20;

function listOtherDrafts(store: DraftStore, surveyId: string): SurveyDraft[] {
  return store.getState().drafts.filter(draft => draft.surveyId !== surveyId);
}

export function countAnswers(answers: SurveyDraft['answers']): number {
  return answers.filter(answer => normalizeAnswer(answer) !== null).length;
}

export function deleteDraft(
  store: DraftStore,
  surveyId: string,
): Promise<void> {
  return store.saveState({drafts: listOtherDrafts(store, surveyId)});
}

/** Keeps the most recently edited drafts. A draft with no answers is deleted. */
export function saveDraft(
  store: DraftStore,
  draft: SurveyDraft,
): Promise<void> {
  if (countAnswers(draft.answers) === 0) {
    return deleteDraft(store, draft.surveyId);
  }
  const drafts = [draft, ...listOtherDrafts(store, draft.surveyId)];
  return store.saveState({drafts: drafts.slice(0, MAX_DRAFTS)});
}
