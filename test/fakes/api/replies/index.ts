import {accountReplies} from './account';
import {cityReplies} from './city';
import {courseReplies} from './courses';
import {donationReplies} from './donations';
import {drawReplies} from './draws';
import {eventReplies} from './events';
import {groupReplies} from './groups';
import {homeReplies} from './home';
import {impactReplies} from './impact';
import {noticeReplies} from './notices';
import {pointReplies} from './points';
import {profileReplies} from './profile';
import {rankingReplies} from './rankings';
import {rewardReplies} from './rewards';
import {schoolReplies} from './schools';
import {signInReplies} from './signIn';
import {stepHistoryReplies} from './stepHistory';
import {stepReplies} from './steps';
import {surveyReplies} from './surveys';
import {weightReplies} from './weight';

/**
 * Keyed like `walkerContract`. Each reply is fixed JSON, or `(state, {params, query, body}) => JSON`,
 * which refuses by throwing `ApiError`. A route that is not listed rejects as `unavailable`.
 */
export const REPLIES_BY_DOMAIN = {
  account: accountReplies,
  city: cityReplies,
  courses: courseReplies,
  donations: donationReplies,
  draws: drawReplies,
  events: eventReplies,
  groups: groupReplies,
  home: homeReplies,
  impact: impactReplies,
  notices: noticeReplies,
  points: pointReplies,
  profile: profileReplies,
  rankings: rankingReplies,
  rewards: rewardReplies,
  schools: schoolReplies,
  signIn: signInReplies,
  stepHistory: stepHistoryReplies,
  steps: stepReplies,
  surveys: surveyReplies,
  weight: weightReplies,
};
