import {VALID_ANSWERS} from '../../support/surveyRecords';
import {buildFix} from '../../support/walkRecords';
import {pickCampaign} from '../content';

function drawFix(random, target) {
  if (random.drawBoolean(0.9)) {
    return buildFix(target, random.drawInteger(0, target.radiusM - 1));
  }
  return random.pickItem([
    buildFix(target, target.radiusM + 1),
    buildFix(target, 0, {accuracyM: 101}),
    buildFix(target, 0, {isSimulated: true}),
  ]);
}

export async function walkCourse({
  simulation: {content, tick},
  phone: {api},
  random,
}) {
  const course = random.pickItem(content.realCourses);
  const {run} = await api.courses.startRun({params: {id: course.id}});
  const params = {id: run.id};
  const passes = course.checkpoints.map((checkpoint, checkpointIndex) => ({
    ...drawFix(random, checkpoint),
    checkpointIndex,
    passedAt: tick.time.toISOString(),
  }));
  if (random.drawBoolean(0.3)) {
    await api.courses.reportPasses({params, body: {passes: [passes.pop()]}});
  }
  await (random.drawBoolean(0.1)
    ? api.courses.abandonRun({params})
    : api.courses.reportPasses({params, body: {passes}}));
}

export function joinVirtualCourse({simulation, phone, random}) {
  const {id} = random.pickItem(simulation.content.virtualCourses);
  return phone.api.courses.joinVirtualCourse({params: {id}});
}

export function joinEvent(walker) {
  const {phone, random} = walker;
  const {event} = pickCampaign(walker);
  const params = {id: event.id};
  const code = random.drawBoolean(0.9) ? event.joinCode : 'WRONG7';
  return random.drawBoolean(0.5)
    ? phone.api.events.joinByCheckIn({params, body: drawFix(random, event)})
    : phone.api.events.joinByCode({params, body: {code}});
}

export async function collectStamps(walker) {
  const {phone, random} = walker;
  const {spots} = pickCampaign(walker).rally;
  for (const spot of spots.filter(() => random.drawBoolean(0.8))) {
    await phone.api.events.stampSpot({
      params: {id: spot.id},
      body: drawFix(random, spot),
    });
  }
}

export async function answerSurvey(walker) {
  const {surveys} = walker.phone.api;
  const params = {id: pickCampaign(walker).survey.id};
  const {questionsHash} = await surveys.getSurvey({params});
  await surveys.answerSurvey({
    params,
    body: {questionsHash, answers: VALID_ANSWERS},
  });
}

export function shareApp({phone}) {
  return phone.api.account.claimShareAward();
}
