import * as accounts from './accounts';
import * as awards from './awards';
import * as courses from './courses';
import * as donations from './donations';
import * as draws from './draws';
import {adjustPoints, getSummary, refuseUnless} from './ledger';
import * as settlement from './settlement';
import * as steps from './steps';

function requireSession(handleRequest) {
  return request => {
    const account = request.city.sessions.get(request.token);
    refuseUnless(account, 'the session has ended');
    return handleRequest({...request, account});
  };
}

function requireWalker(handleRequest) {
  return requireSession(request => {
    refuseUnless(request.account.profile, 'the account has no profile');
    refuseUnless(!request.account.isSuspended, 'the account is suspended');
    return handleRequest(request);
  });
}

/** For staff routes, whose `id` parameter names the account. */
function requireAccount(handleRequest) {
  return request => {
    const account = request.city.accounts.get(request.params.id);
    refuseUnless(account, 'the account does not exist');
    return handleRequest({...request, account});
  };
}

/** A handler changes the model's state and returns the reply's expected fields, or throws `Refusal`. */
export const ROUTE_HANDLERS = {
  'POST /v1/sign-in/code': accounts.requestSignInCode,
  'POST /v1/sign-in': accounts.signIn,
  'POST /v1/transfer': accounts.redeemTransferCode,
  'PUT /v1/me': requireSession(accounts.saveProfile),
  'DELETE /v1/me': requireSession(accounts.deleteAccount),
  'POST /v1/transfer-codes': requireWalker(accounts.issueTransferCode),
  'GET /v1/points': requireWalker(getSummary),
  'POST /v1/steps': requireWalker(steps.syncSteps),
  'POST /v1/courses/:id/runs': requireWalker(courses.startRealRun),
  'POST /v1/course-runs/:id/passes': requireWalker(courses.reportPasses),
  'DELETE /v1/course-runs/:id': requireWalker(courses.abandonRun),
  'POST /v1/virtual-courses/:id/runs': requireWalker(courses.joinVirtualCourse),
  'POST /v1/events/:id/check-in': requireWalker(awards.joinByCheckIn),
  'POST /v1/events/:id/code': requireWalker(awards.joinByCode),
  'POST /v1/rally-spots/:id/stamp': requireWalker(awards.stampSpot),
  'GET /v1/surveys/:id': requireWalker(awards.readSurvey),
  'POST /v1/surveys/:id/answers': requireWalker(awards.answerSurvey),
  'POST /v1/me/share-award': requireWalker(awards.claimShareAward),
  'POST /v1/donations': requireWalker(donations.donatePoints),
  'PUT /v1/standing-donation': requireWalker(donations.enableStandingDonation),
  'DELETE /v1/standing-donation': requireWalker(
    donations.disableStandingDonation,
  ),
  'POST /v1/entries': requireWalker(draws.enterDraw),
  'POST /v1/staff/walkers/:id/corrections': requireAccount(steps.correctSteps),
  'POST /v1/staff/walkers/:id/adjustments': requireAccount(adjustPoints),
  'PUT /v1/staff/walkers/:id/suspension': requireAccount(
    accounts.suspendAccount,
  ),
  'DELETE /v1/staff/walkers/:id/suspension': requireAccount(
    accounts.reinstateAccount,
  ),
  'POST /v1/staff/draws/:id/run': draws.runDraw,
  'POST /v1/staff/draws/:id/cancel': draws.cancelReward,
  'PUT /v1/staff/settlements/:fiscalYear/plan': settlement.savePlan,
  'GET /v1/staff/settlements/:fiscalYear': settlement.getSettlement,
  'POST /v1/staff/settlements/:fiscalYear/approval':
    settlement.approveSettlement,
};
