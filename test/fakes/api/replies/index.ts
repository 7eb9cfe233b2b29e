import {cityReplies} from './city';
import {donationReplies} from './donations';
import {homeReplies} from './home';
import {pointReplies} from './points';
import {profileReplies} from './profile';
import {rewardReplies} from './rewards';
import {schoolReplies} from './schools';
import {signInReplies} from './signIn';
import {stepReplies} from './steps';

/**
 * Keyed like `walkerContract`. Each reply is `(state, {params, query, body}) => JSON`, and refuses by
 * throwing `ApiError`. A route that is not listed rejects as `unavailable`.
 */
export const REPLIES_BY_DOMAIN = {
  city: cityReplies,
  donations: donationReplies,
  home: homeReplies,
  points: pointReplies,
  profile: profileReplies,
  rewards: rewardReplies,
  schools: schoolReplies,
  signIn: signInReplies,
  steps: stepReplies,
};
