import {randomUUID} from 'node:crypto';
import {citySettingsRoutes} from '@michikusa/core/contract/staff/citySettings';
import {staffMemberRoutes} from '@michikusa/core/contract/staff/members';
import {staffSessionRoutes} from '@michikusa/core/contract/staff/session';
import {findSignInCode} from '../../../dev/server/outbox';
import {TEST_TODAY} from '../../fakes/manualClock';
import {DISPLAYED_TEXTS} from '../populatedCity/personalData';
import {
  buildPlanInput,
  SETTLED_YEAR,
  UNSETTLED_YEAR,
} from '../populatedCity/populateCity';
import {FISCAL_YEAR, sendSettlementRequest} from '../settlementRecords';
import {findPasswordToken, STAFF_PASSWORD} from '../staffRecords';
import {buildRecordRequest} from './walkerRequests';

const reason = '窓口で確認したため';

async function buildAdministrationRequests({server, helpDesk}, administrator) {
  const {email, sendRequest} = administrator;
  const credentials = {email, password: STAFF_PASSWORD};
  const newPassword = 'another long passphrase';
  await sendRequest(staffSessionRoutes.requestCode, {body: credentials});
  await sendRequest(
    staffMemberRoutes.sendPasswordLink,
    buildRecordRequest(helpDesk, {}),
  );
  const member = {name: '広報担当', role: 'editor'};
  return {
    'POST /v1/staff/sign-in/code': {body: credentials},
    'POST /v1/staff/sign-in': {
      body: {
        ...credentials,
        code: findSignInCode(server.outbox.messages, email),
      },
    },
    'POST /v1/staff/password-reset': {body: {email}},
    'POST /v1/staff/password': {
      body: {newPassword, token: findPasswordToken(server, helpDesk.email)},
    },
    'PUT /v1/staff/password': {
      body: {newPassword, currentPassword: STAFF_PASSWORD},
    },
    'POST /v1/staff/members': {body: {...member, email: 'invited@example.com'}},
    'GET /v1/staff/members/:id': buildRecordRequest(helpDesk),
    'PUT /v1/staff/members/:id': buildRecordRequest(helpDesk, {
      ...member,
      isActive: true,
      version: 1,
    }),
    'POST /v1/staff/members/:id/password-link': buildRecordRequest(
      helpDesk,
      {},
    ),
    'PUT /v1/staff/city-settings': {
      body: await sendRequest(citySettingsRoutes.getSettings),
    },
  };
}

async function buildHelpDeskRequests({
  walker,
  friend,
  helpDesk,
  pendingRecovery,
}) {
  const [flag] = (await helpDesk.review.list({query: {}})).items;
  const nameRequest = {
    body: {subject: 'walker', id: walker.id, name: DISPLAYED_TEXTS.nickname},
  };
  return {
    'POST /v1/staff/walkers/search': {body: {text: DISPLAYED_TEXTS.nickname}},
    'GET /v1/staff/walkers/:id': buildRecordRequest(walker),
    'GET /v1/staff/walkers/:id/steps': {
      ...buildRecordRequest(walker),
      query: {month: '2026-10-01'},
    },
    'GET /v1/staff/walkers/:id/ledger': buildRecordRequest(walker),
    'POST /v1/staff/walkers/:id/corrections': buildRecordRequest(walker, {
      id: randomUUID(),
      date: TEST_TODAY,
      steps: 2000,
      reason,
    }),
    'POST /v1/staff/walkers/:id/adjustments': buildRecordRequest(walker, {
      id: randomUUID(),
      amount: 10,
      reason,
    }),
    'PUT /v1/staff/walkers/:id/ranking-exclusion': buildRecordRequest(walker, {
      isExcluded: true,
    }),
    'PUT /v1/staff/walkers/:id/suspension': buildRecordRequest(walker, {
      reason,
    }),
    'DELETE /v1/staff/walkers/:id/suspension': buildRecordRequest(walker),
    'POST /v1/staff/reported-names/reset': nameRequest,
    'POST /v1/staff/reported-names/dismissal': nameRequest,
    'POST /v1/staff/review-flags/:id/review': buildRecordRequest(flag, {
      date: flag.date,
    }),
    'POST /v1/staff/recoveries/codes': {
      body: {walkerId: friend.id, newContact: 'moved@example.com'},
    },
    'POST /v1/staff/recoveries': {body: await helpDesk.prepareRecovery(friend)},
    'POST /v1/staff/recoveries/:id/approval':
      buildRecordRequest(pendingRecovery),
    'POST /v1/staff/recoveries/:id/cancellation':
      buildRecordRequest(pendingRecovery),
  };
}

function buildDrawRequests({content: {claimedReward, closedReward}, prize}) {
  return {
    'GET /v1/staff/draws/:id': buildRecordRequest(claimedReward),
    'GET /v1/staff/entrants': {query: {rewardId: claimedReward.id}},
    'POST /v1/staff/draws/:id/run': buildRecordRequest(closedReward),
    'POST /v1/staff/draws/:id/cancel': buildRecordRequest(closedReward, {
      reason,
    }),
    'GET /v1/staff/prizes/:id/address': buildRecordRequest(prize),
    'POST /v1/staff/prizes/export': {body: {}},
    'POST /v1/staff/prizes/dispatch': {body: {ids: [prize.id]}},
    'POST /v1/staff/prizes/:id/release': buildRecordRequest(prize),
  };
}

async function buildReportRequests({server, content: {school, survey}}) {
  const questionRequest = {params: {id: survey.id, questionIndex: 3}};
  const settledYear = {params: {fiscalYear: SETTLED_YEAR}};
  const unsettledYear = {params: {fiscalYear: UNSETTLED_YEAR}};
  const currentYear = {params: {fiscalYear: FISCAL_YEAR}};
  const {previewHash} = await sendSettlementRequest(
    server,
    'getSettlement',
    unsettledYear,
  );
  return {
    'GET /v1/staff/reports/:name/csv': {params: {name: 'signUps'}},
    'GET /v1/staff/survey-results/:id': buildRecordRequest(survey),
    'GET /v1/staff/survey-results/:id/csv': buildRecordRequest(survey),
    'GET /v1/staff/survey-results/:id/questions/:questionIndex/texts':
      questionRequest,
    'GET /v1/staff/survey-results/:id/questions/:questionIndex/texts/csv':
      questionRequest,
    'GET /v1/staff/settlements/:fiscalYear': settledYear,
    'GET /v1/staff/settlements/:fiscalYear/csv': settledYear,
    'GET /v1/staff/settlements/:fiscalYear/plan': settledYear,
    'PUT /v1/staff/settlements/:fiscalYear/plan': {
      ...currentYear,
      body: buildPlanInput(school),
    },
    'GET /v1/staff/settlements/:fiscalYear/forecast': currentYear,
    'POST /v1/staff/settlements/:fiscalYear/approval': {
      ...unsettledYear,
      body: {previewHash},
    },
  };
}

/** By route name, a request that succeeds for `administrator`. Routes without required input need none. */
export async function buildStaffRequests(city, administrator) {
  return {
    ...(await buildAdministrationRequests(city, administrator)),
    ...(await buildHelpDeskRequests(city)),
    ...buildDrawRequests(city),
    ...(await buildReportRequests(city)),
  };
}
