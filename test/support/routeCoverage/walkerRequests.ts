import {randomUUID} from 'node:crypto';
import {issueSignInCode} from '../../../server/src/modules/signIn/codes';
import {TEST_NOW, TEST_TODAY} from '../../fakes/manualClock';
import {DELIVERY} from '../drawRecords';
import {buildPass} from '../populatedCity/activities';
import {getGroup} from '../rankingRecords';
import {buildProfileInput} from '../records';
import {FISCAL_YEAR} from '../settlementRecords';
import {VALID_ANSWERS} from '../surveyRecords';
import {buildFix} from '../walkRecords';

export function buildRecordRequest({id}, body = undefined) {
  return {params: {id}, body};
}

async function buildAccountRequests({
  server,
  friend,
  transferCode,
  exportLink,
}) {
  const contact = 'newcomer@example.com';
  return {
    'POST /v1/sign-in/code': {body: {contact}},
    'POST /v1/sign-in': {
      body: {contact, code: await issueSignInCode(server.context, contact)},
    },
    'POST /v1/transfer': {body: {code: transferCode.code}},
    'GET /v1/export': {query: {token: exportLink.url.split('token=')[1]}},
    'PUT /v1/me': {body: buildProfileInput(server.areas[1].id)},
    'PATCH /v1/me/preferences': {body: {dailyGoal: 6000}},
    'POST /account-deletion': {body: {contact: friend.contact}},
    'POST /account-deletion/confirm': {
      body: {
        contact: friend.contact,
        code: await issueSignInCode(
          server.context,
          friend.contact,
          'accountDeletion',
        ),
        isConfirmed: 'true',
      },
    },
  };
}

async function buildEverydayRequests({walker, content}) {
  const {notice, survey, unansweredSurvey} = content;
  const {questionsHash} = await walker.api.surveys.getSurvey({
    params: unansweredSurvey,
  });
  return {
    'POST /v1/steps': {body: {days: [{date: '2026-09-30', steps: 9000}]}},
    'GET /v1/steps': {query: {firstDate: '2026-10-01', lastDate: TEST_TODAY}},
    'POST /v1/weight': {
      body: {
        edits: [
          {
            date: TEST_TODAY,
            weightKg: 60,
            counterId: randomUUID(),
            sequence: 1,
            ageMs: 0,
          },
        ],
      },
    },
    'GET /v1/images/:id': {params: {id: notice.imageId}},
    'GET /v1/notices': {query: {beforeTime: TEST_NOW, beforeId: notice.id}},
    'GET /v1/notices/:id': buildRecordRequest(notice),
    'PUT /v1/notices/:id/read': buildRecordRequest(notice),
    'PUT /v1/notices/read': {body: {publishedUntil: TEST_NOW}},
    'GET /v1/surveys/:id': buildRecordRequest(survey),
    'POST /v1/surveys/:id/answers': buildRecordRequest(unansweredSurvey, {
      questionsHash,
      answers: VALID_ANSWERS,
    }),
  };
}

function buildWalkRequests({server, content, activeRun}) {
  const {course, virtualCourse, rally, unjoinedEvent} = content;
  return {
    'GET /v1/courses/:id': buildRecordRequest(course),
    'POST /v1/courses/:id/runs': buildRecordRequest(course),
    'POST /v1/course-runs/:id/passes': buildRecordRequest(activeRun, {
      passes: [buildPass(server.clock, 0)],
    }),
    'DELETE /v1/course-runs/:id': buildRecordRequest(activeRun),
    'GET /v1/virtual-courses/:id': buildRecordRequest(virtualCourse),
    'POST /v1/virtual-courses/:id/runs': buildRecordRequest(virtualCourse),
    'GET /v1/events/:id': buildRecordRequest(rally),
    'POST /v1/events/:id/check-in': buildRecordRequest(
      unjoinedEvent,
      buildFix(unjoinedEvent),
    ),
    'POST /v1/events/:id/code': buildRecordRequest(unjoinedEvent, {
      code: unjoinedEvent.joinCode,
    }),
    'POST /v1/rally-spots/:id/stamp': buildRecordRequest(
      rally.spots[1],
      buildFix(rally.spots[1]),
    ),
  };
}

async function buildGroupRequests({walker, friend, group, content}) {
  const {members} = await getGroup(walker, group);
  const {membershipId} = members.find(member => !member.isOwner);
  const codeRequest = {body: {code: content.company.joinCode}};
  return {
    'POST /v1/groups': {body: {id: randomUUID(), name: '夕方の散歩会'}},
    'POST /v1/groups/preview': codeRequest,
    'POST /v1/groups/join': codeRequest,
    'GET /v1/groups/:id': buildRecordRequest(group),
    'PATCH /v1/groups/:id': buildRecordRequest(group, {name: '昼の散歩会'}),
    'POST /v1/groups/:id/join-code': buildRecordRequest(group),
    'DELETE /v1/groups/:id/membership': buildRecordRequest(group),
    'DELETE /v1/groups/:id/members/:membershipId': {
      params: {id: group.id, membershipId},
    },
    'POST /v1/name-reports': {body: {subject: 'walker', id: friend.id}},
  };
}

function buildGivingRequests({content, donation}) {
  const {school, schoolReport, openReward, claimedReward} = content;
  return {
    'GET /v1/schools/:id': buildRecordRequest(school),
    'GET /v1/school-reports/:id': buildRecordRequest(schoolReport),
    'POST /v1/donations': {
      body: {id: randomUUID(), schoolId: school.id, points: 100},
    },
    'GET /v1/giving/:fiscalYear/donations': {
      params: {fiscalYear: FISCAL_YEAR},
      query: {beforeId: donation.id},
    },
    'PUT /v1/standing-donation': {body: {schoolId: null}},
    'GET /v1/rewards/:id': buildRecordRequest(claimedReward),
    'POST /v1/entries': {
      body: {id: randomUUID(), rewardId: openReward.id, tickets: 1},
    },
    'GET /v1/draws/:id': buildRecordRequest(claimedReward),
    'GET /v1/draws/:id/record': buildRecordRequest(claimedReward),
    'GET /v1/draws/:id/result': buildRecordRequest(claimedReward),
    'PUT /v1/draws/:id/claim': buildRecordRequest(claimedReward, DELIVERY),
  };
}

/** By route name, a request that succeeds for the populated city's walker. Routes without required input need none. */
export async function buildWalkerRequests(city) {
  return {
    ...(await buildAccountRequests(city)),
    ...(await buildEverydayRequests(city)),
    ...buildWalkRequests(city),
    ...(await buildGroupRequests(city)),
    ...buildGivingRequests(city),
  };
}
