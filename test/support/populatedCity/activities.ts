import {staffPrizeRoutes} from '@michikusa/core/contract/staff/draws';
import {addDays, MINUTE_MS} from '@michikusa/core/rules/calendar';
import {TEST_TODAY} from '../../fakes/manualClock';
import {
  claimPrize,
  dispatchClaimedPrizes,
  listPrizes,
  runDraw,
} from '../drawRecords';
import {donatePoints, enterDraw} from '../givingRecords';
import {createGroup, joinGroup} from '../rankingRecords';
import {VALID_ANSWERS} from '../surveyRecords';
import {buildFix, CHECKPOINTS} from '../walkRecords';
import {sendWeightEdits} from '../weightRecords';
import {DISPLAYED_TEXTS, PRIVATE_TEXTS, PRIZE_DELIVERY} from './personalData';

export function buildPass(clock, checkpointIndex) {
  return {
    ...buildFix(CHECKPOINTS[checkpointIndex]),
    checkpointIndex,
    passedAt: clock.now().toISOString(),
  };
}

/** The two walkers' histories are identical, which puts both on the review list. */
export async function recordHealthData({walker, friend, helpDesk}) {
  const days = Array.from({length: 10}, (_value, index) => ({
    date: addDays(TEST_TODAY, -index),
    steps: 8000 + index,
    source: 'healthKit',
  }));
  await walker.api.steps.syncSteps({body: {days}});
  await friend.api.steps.syncSteps({body: {days}});
  await helpDesk.correctSteps(walker, 3500, {
    date: '2026-10-01',
    reason: PRIVATE_TEXTS.correctionReason,
  });
  await sendWeightEdits(walker, {date: '2026-10-13'});
}

export async function earnAwards({server, walker, content}) {
  const {account, courses, events, notices, surveys} = walker.api;
  const {course, event, notice, rally, survey, virtualCourse} = content;
  await account.claimShareAward();
  await notices.markNoticeRead({params: notice});

  const {questionsHash} = await surveys.getSurvey({params: survey});
  const answers = VALID_ANSWERS.with(-1, PRIVATE_TEXTS.surveyComment);
  await surveys.answerSurvey({params: survey, body: {questionsHash, answers}});

  await events.joinByCheckIn({params: event, body: buildFix(event)});
  await events.stampSpot({
    params: rally.spots[0],
    body: buildFix(rally.spots[0]),
  });

  await courses.joinVirtualCourse({params: virtualCourse});
  server.clock.advanceTime(MINUTE_MS);
  const {run} = await courses.startRun({params: course});
  for (const checkpointIndex of CHECKPOINTS.keys()) {
    server.clock.advanceTime(10 * MINUTE_MS);
    await courses.reportPasses({
      params: run,
      body: {passes: [buildPass(server.clock, checkpointIndex)]},
    });
  }
  const {run: activeRun} = await courses.startRun({params: course});
  return {activeRun};
}

export async function formGroups({server, walker, friend, helpDesk}) {
  const group = await createGroup(walker);
  await joinGroup(friend, await walker.api.groups.getGroup({params: group}));
  server.clock.advanceTime(MINUTE_MS);
  const name = DISPLAYED_TEXTS.soloGroupName;
  const soloGroup = await createGroup(walker, {name});

  const groupReport = {subject: 'group', id: soloGroup.id};
  await friend.api.rankings.reportName({body: groupReport});
  await helpDesk.names.dismissReports({body: {...groupReport, name}});
  await friend.api.rankings.reportName({
    body: {subject: 'walker', id: walker.id},
  });
  await walker.api.rankings.reportName({
    body: {subject: 'walker', id: friend.id},
  });
  return {group};
}

/** The walker is the only entrant of the two drawn rewards, and so wins both. */
export async function winPrizes({server, walker, friend, helpDesk, content}) {
  const {school, openReward, closedReward, claimedReward, dispatchedReward} =
    content;
  await helpDesk.adjustPoints(walker, 700, {
    reason: PRIVATE_TEXTS.adjustmentReason,
  });
  const donation = await donatePoints(walker, 600, {schoolId: school.id});
  await donatePoints(friend, 100);
  await enterDraw(friend, closedReward, 1);
  for (const reward of [
    openReward,
    closedReward,
    claimedReward,
    dispatchedReward,
  ]) {
    server.clock.advanceTime(MINUTE_MS);
    await enterDraw(walker, reward, 1);
  }

  async function drawAndClaim(reward) {
    server.clock.setTime(reward.drawAt);
    await runDraw(server, reward);
    await claimPrize(walker, reward, PRIZE_DELIVERY);
  }

  await drawAndClaim(dispatchedReward);
  await dispatchClaimedPrizes(server, {
    trackingNumber: PRIVATE_TEXTS.trackingNumber,
  });
  await drawAndClaim(claimedReward);
  const [prize] = await listPrizes(server, {status: 'claimed'});
  await helpDesk.sendRequest(staffPrizeRoutes.getAddress, {params: prize});
  return {donation, prize};
}
