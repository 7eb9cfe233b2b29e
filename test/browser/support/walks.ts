import {buildFix} from '../../support/walkRecords';
import {expect} from './browserTest';

export function movePhone(phone, target, distanceM = 0, overrides = {}) {
  return phone.setState({position: buildFix(target, distanceM, overrides)});
}

/** Starts `course` 300 m south of its first checkpoint. */
export async function launchWalk(phone, walker, course) {
  await phone.launch({
    walker,
    path: `courses/${course.id}`,
    position: buildFix(course.checkpoints[0], -300),
  });
  await phone.pressButton('歩きはじめる');
  await expect(phone.getText('北へ300m').first()).toBeVisible();
}

/** The phone's location requests, oldest first. */
export async function listLocationRequests(phone) {
  const {systemRequests} = await phone.getState();
  return systemRequests
    .filter(request => /watching|tracking/.test(request))
    .reverse();
}
