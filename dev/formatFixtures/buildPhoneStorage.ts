import {randomUUID} from 'node:crypto';
import {TEST_TODAY} from '../../test/fakes/manualClock';
import {buildPass} from '../../test/support/populatedCity/activities';
import type {populateCity} from '../../test/support/populatedCity/populateCity';
import {startSyncPhone} from '../../test/support/syncPhone';

type PopulatedCity = Awaited<ReturnType<typeof populateCity>>;

/** The storage of the walker's phone, by key, after it went offline during a walk with one unsent record of each kind. */
export async function buildPhoneStorage({
  walker,
  content,
  activeRun,
}: PopulatedCity): Promise<Record<string, string>> {
  const {api, id: walkerId} = walker;
  const {course, notice, school, unansweredSurvey} = content;
  const {stores, storage, clock, synchronize, queueWeight} =
    await startSyncPhone({
      api,
      walkerId,
      stepsByDate: {[TEST_TODAY]: 9000},
    });
  await synchronize();

  await stores.syncQueue.saveState({
    records: [
      {
        id: randomUUID(),
        walkerId,
        kind: 'steps',
        date: TEST_TODAY,
        steps: 12_000,
        source: 'healthKit',
      },
    ],
  });
  await queueWeight(64.5);
  const donation = {id: randomUUID(), schoolId: school.id, points: 120};
  await stores.pendingRequests.saveState({
    records: [
      {
        walkerId,
        request: {kind: 'donation', body: donation, schoolName: school.name},
      },
    ],
  });
  await stores.activeWalk.saveState({
    walk: {
      run: activeRun,
      title: course.title,
      polylines: course.polylines,
      clockOffsetMs: 250,
      unsentPasses: [buildPass(clock, 0)],
      endReason: null,
    },
  });
  const {questionsHash} = await api.surveys.getSurvey({
    params: unansweredSurvey,
  });
  await stores.surveyDrafts.saveState({
    drafts: [
      {
        surveyId: unansweredSurvey.id,
        questionsHash,
        answers: [1, [0, 2], null, '書きかけの意見'],
      },
    ],
  });
  await stores.notifiedNotices.saveState({
    knownNotices: [
      {id: notice.id, publishedAt: notice.publishAt.toISOString()},
    ],
  });
  await stores.preferences.saveState({language: 'en', theme: 'dark'});
  await stores.messageLanguage.saveState({confirmedLanguage: 'ja'});
  await stores.session.saveState({hasSeenPermissionPrompts: true});
  return Object.fromEntries(storage.items);
}
