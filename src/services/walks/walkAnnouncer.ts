import {MAX_RUN_HOURS} from '@michikusa/core/rules/courseRuns';
import {AppState} from 'react-native';
import {announceError, announceSuccess} from '../../components/feedback/toast';
import {ACTIVE_WALK_PATH} from '../../navigation/walk/walkPaths';
import type {AppRuntime} from '../../runtime/appRuntime';
import {refreshQueries} from '../../runtime/queryClient';
import type {ActiveWalk} from '../../store/activeWalk';
import {i18n} from '../../utils/i18n';
import type {WalkAnnouncer} from './dependencies';
import {listRemainingCheckpoints} from './walkProgress';

export function createWalkAnnouncer({
  notifier,
  queryClient,
}: Pick<AppRuntime, 'notifier' | 'queryClient'>): WalkAnnouncer {
  function showNotification(walk: ActiveWalk, message: string): void {
    void notifier.show(walk.title, message, ACTIVE_WALK_PATH);
  }

  // The phone is usually in a pocket, where a toast would go unseen.
  function announceProgress(walk: ActiveWalk, message: string): void {
    if (AppState.currentState === 'active') {
      announceSuccess(message);
    } else {
      showNotification(walk, message);
    }
  }

  return {
    getTrackingNotice: walk => ({
      title: walk.title,
      body: i18n.t('walk.active.trackingNotice'),
    }),

    announcePasses(walk, checkpoints) {
      const name = checkpoints
        .map(checkpoint => checkpoint.name)
        .join(i18n.t('walk.listSeparator'));
      const count = listRemainingCheckpoints(walk).length;
      announceProgress(
        walk,
        count > 0
          ? i18n.t('walk.active.passed', {name, count})
          : i18n.t('walk.active.passedLast', {name}),
      );
    },

    announceCompletion(walk) {
      const count = walk.run.pointsAwarded;
      void refreshQueries(queryClient);
      if (count > 0) {
        announceProgress(walk, i18n.t('common.pointsEarned', {count}));
      }
    },

    announceTimeout: walk =>
      showNotification(
        walk,
        i18n.t('walk.result.timedOut.message', {hours: MAX_RUN_HOURS}),
      ),

    announceRefusal: announceError,
  };
}
