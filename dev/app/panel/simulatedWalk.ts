import type {Coordinate} from '@michikusa/core/rules/geo';
import {createStore} from 'zustand/vanilla';
import {
  interpolatePoint,
  listSegments,
} from '../../../server/src/modules/imports/courses/geometry';
import type {AppRuntime, RuntimeLoader} from '../../../src/runtime/appRuntime';
import {
  getWalkPhase,
  listRemainingCheckpoints,
} from '../../../src/services/walks/walkProgress';
import type {ActiveWalk} from '../../../src/store/activeWalk';
import {addOffset} from '../../demo/geography';
import {phoneStore, type PhoneState} from '../phoneState';

// Set by the dev entry.
declare const devControls: {loadRuntime: RuntimeLoader};

const TICK_INTERVAL_MS = 250;

/** Outside React, so that the walk goes on while the panel is collapsed. */
export const simulationStore = createStore(() => ({
  /** The walk that the app is tracking. */
  walk: null as ActiveWalk | null,
  isMoving: false,
  speedKmh: 150,
  noiseM: 10,
  walkedM: 0,
}));

export function updatePosition(changes: Partial<PhoneState['position']>): void {
  phoneStore.setState(({position}) => ({position: {...position, ...changes}}));
}

/** The route, then the checkpoints themselves, in case the route misses one. */
function findPointAlongWalk(
  walk: ActiveWalk,
  walkedM: number,
): Coordinate | undefined {
  const segment = listSegments([
    [...walk.polylines.flat(), ...walk.run.checkpoints],
  ]).find(({offsetM, lengthM}) => walkedM < offsetM + lengthM);
  return (
    segment &&
    interpolatePoint(
      segment.start,
      segment.end,
      (walkedM - segment.offsetM) / segment.lengthM,
    )
  );
}

function advanceWalk(): void {
  const {walk, isMoving, speedKmh, noiseM, walkedM} =
    simulationStore.getState();
  if (!walk || !isMoving) {
    return;
  }
  const point =
    findPointAlongWalk(walk, walkedM) ?? listRemainingCheckpoints(walk)[0];
  const getNoiseM = () => (Math.random() * 2 - 1) * noiseM;
  simulationStore.setState({
    walkedM: walkedM + (speedKmh * TICK_INTERVAL_MS) / 3600,
  });
  updatePosition(addOffset(point, [getNoiseM(), getNoiseM()]));
}

function followActiveWalk({stores: {activeWalk}}: AppRuntime): void {
  function adoptWalk(): void {
    const {walk} = activeWalk.getState();
    const trackedWalk = walk && getWalkPhase(walk) === 'tracking' ? walk : null;
    simulationStore.setState(previous => ({
      walk: trackedWalk,
      ...(previous.walk?.run.id !== trackedWalk?.run.id && {
        isMoving: false,
        walkedM: 0,
      }),
    }));
  }

  adoptWalk();
  activeWalk.subscribe(adoptWalk);
  setInterval(advanceWalk, TICK_INTERVAL_MS);
}

let connection: Promise<void> | undefined;

/** Safe to repeat: the panel mounts each time it is expanded. */
export function connectWalkSimulation(): void {
  connection ??= devControls.loadRuntime().then(followActiveWalk);
}
