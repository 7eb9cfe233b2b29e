import type {Clock} from '@michikusa/core/clock';
import type {RunReply} from '@michikusa/core/contract/courses';
import type {ActiveWalk} from '../../store/activeWalk';
import {isFinalRefusal} from '../apiErrors';
import type {WalkAnnouncer, WalkDependencies} from './dependencies';

export function calculateClockOffsetMs(reply: RunReply, clock: Clock): number {
  return Date.parse(reply.serverTime) - clock.now().getTime();
}

/** Sends unsent checkpoints, then a decision to give up. Rejects if they remain to be sent again. */
export async function sendWalkProgress(
  {api, clock, stores: {activeWalk}}: WalkDependencies,
  announcer: WalkAnnouncer,
): Promise<void> {
  const sentWalk = activeWalk.getState().walk;
  if (!sentWalk) {
    return;
  }
  const params = {id: sentWalk.run.id};
  const passes = sentWalk.unsentPasses;

  // During a request the walk can advance, or be wiped by a sign-out.
  function getCurrentWalk(): ActiveWalk | null {
    const {walk} = activeWalk.getState();
    return walk?.run.id === params.id ? walk : null;
  }

  async function sendPasses(): Promise<void> {
    const reply = await api.courses.reportPasses({params, body: {passes}});
    const currentWalk = getCurrentWalk();
    if (!currentWalk) {
      return;
    }
    const walk = {
      ...currentWalk,
      run: reply.run,
      // A refused pass is dropped too, which reopens its checkpoint.
      unsentPasses: currentWalk.unsentPasses.filter(
        pass => !passes.includes(pass),
      ),
      // `outsideRun` means that the phone's clock has changed since the start.
      clockOffsetMs: reply.statuses.includes('outsideRun')
        ? calculateClockOffsetMs(reply, clock)
        : currentWalk.clockOffsetMs,
    };
    await activeWalk.saveState({walk});
    if (walk.run.state === 'completed') {
      announcer.announceCompletion(walk);
    }
  }

  async function discardWalk(): Promise<void> {
    if (getCurrentWalk()) {
      await activeWalk.resetState();
    }
  }

  try {
    if (passes.length > 0) {
      await sendPasses();
    }
    if (sentWalk.endReason === 'gaveUp') {
      await api.courses.abandonRun({params});
      await discardWalk();
    }
  } catch (error) {
    if (!isFinalRefusal(error)) {
      throw error;
    }
    await discardWalk();
    announcer.announceRefusal(error);
  }
}
