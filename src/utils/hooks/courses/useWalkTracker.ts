import type {AppRuntime} from '../../../runtime/appRuntime';
import {createWalkAnnouncer} from '../../../services/walks/walkAnnouncer';
import {
  createWalkTracker,
  type WalkTracker,
} from '../../../services/walks/walkTracker';
import {useRuntime} from '../common/useRuntime';

// A tracker lives as long as its runtime: Android can unmount every screen while the walk goes on.
const trackersByRuntime = new WeakMap<AppRuntime, WalkTracker>();

export function useWalkTracker(): WalkTracker {
  const runtime = useRuntime();
  const tracker =
    trackersByRuntime.get(runtime) ??
    createWalkTracker(runtime, createWalkAnnouncer(runtime));
  trackersByRuntime.set(runtime, tracker);
  return tracker;
}
