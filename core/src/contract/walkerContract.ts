import {accountRoutes} from './account';
import {cityRoutes} from './city';
import {courseRoutes} from './courses';
import {donationRoutes} from './donations';
import {drawRoutes} from './draws';
import {eventRoutes} from './events';
import {groupRoutes} from './groups';
import {homeRoutes} from './home';
import {impactRoutes} from './impact';
import {noticeRoutes} from './notices';
import {pointRoutes} from './points';
import {profileRoutes} from './profile';
import {rankingRoutes} from './rankings';
import {rewardRoutes} from './rewards';
import type {RouteClient, RouteGroup} from './route';
import {createRouteClient, type SendRequest} from './routeClient';
import {schoolRoutes} from './schools';
import {signInRoutes} from './signIn';
import {stepHistoryRoutes} from './stepHistory';
import {stepRoutes} from './steps';
import {surveyRoutes} from './surveys';
import {weightRoutes} from './weight';

/** Every route that the phone app calls, by domain. */
export const walkerContract = {
  account: accountRoutes,
  city: cityRoutes,
  courses: courseRoutes,
  donations: donationRoutes,
  draws: drawRoutes,
  events: eventRoutes,
  groups: groupRoutes,
  home: homeRoutes,
  impact: impactRoutes,
  notices: noticeRoutes,
  points: pointRoutes,
  profile: profileRoutes,
  rankings: rankingRoutes,
  rewards: rewardRoutes,
  schools: schoolRoutes,
  signIn: signInRoutes,
  stepHistory: stepHistoryRoutes,
  steps: stepRoutes,
  surveys: surveyRoutes,
  weight: weightRoutes,
};

type WalkerContract = typeof walkerContract;

export type WalkerClient = {
  [Domain in keyof WalkerContract]: RouteClient<WalkerContract[Domain]>;
};

export function createWalkerClient(sendRequest: SendRequest): WalkerClient {
  const services = Object.entries(walkerContract).map(([domain, routes]) => [
    domain,
    createRouteClient<RouteGroup>(routes, sendRequest),
  ]);
  return Object.fromEntries(services) as WalkerClient;
}
