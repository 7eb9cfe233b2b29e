import type {Checkpoint} from '@michikusa/core/contract/courseContent';
import {
  calculateDistanceM,
  DEFAULT_RADIUS_M,
  type Coordinate,
} from '@michikusa/core/rules/geo';
import {
  interpolatePoint,
  listSegments,
  projectOntoSegment,
  roundCoordinate,
  type Polyline,
  type Segment,
} from './geometry';

/** A landmark's pin marks its centre, which can be well off the path that passes it. */
const MAX_OWN_PIN_DISTANCE_M = 200;
/** Keeps two checkpoints from being passed in one place. */
const MIN_SEPARATION_M = 2 * DEFAULT_RADIUS_M;
const MAX_PIN_CHECKPOINTS = 20;
const MIN_INTERVAL_M = 500;
const MAX_INTERVAL_COUNT = 10;

interface CheckpointHint extends Coordinate {
  name: string;
  /** True for a pin in the same layer as the course's lines. */
  isOwn: boolean;
}

interface Candidate {
  name: string;
  position: Coordinate;
  offsetM: number;
}

function snapToRoute(pin: CheckpointHint, segments: Segment[]) {
  let nearest: Candidate | undefined;
  let nearestDistanceM = pin.isOwn ? MAX_OWN_PIN_DISTANCE_M : DEFAULT_RADIUS_M;
  for (const {start, end, offsetM} of segments) {
    const position = projectOntoSegment(pin, start, end);
    const distanceM = calculateDistanceM(pin, position);
    if (distanceM < nearestDistanceM) {
      nearestDistanceM = distanceM;
      nearest = {
        name: pin.name,
        position,
        offsetM: offsetM + calculateDistanceM(start, position),
      };
    }
  }
  return nearest;
}

function createCandidate(segment: Segment, offsetM: number): Candidate {
  const fraction = (offsetM - segment.offsetM) / (segment.lengthM || 1);
  const position = interpolatePoint(segment.start, segment.end, fraction);
  return {name: '', position, offsetM};
}

/** A file's lines come in any order, so pins named as the start and the goal override their distance along them. */
function getSortKey({name, offsetM}: Candidate): number {
  if (/^(スタート|start)/i.test(name)) {
    return -1;
  }
  return /^(ゴール|goal|finish)/i.test(name)
    ? Number.MAX_SAFE_INTEGER
    : offsetM;
}

/**
 * Proposes checkpoints that a walker passes without leaving the route: nearby pins
 * moved onto it, then its two ends, then points that fill long stretches.
 */
export function proposeCheckpoints(
  polylines: Polyline[],
  pins: CheckpointHint[],
): Checkpoint[] {
  const segments = listSegments(polylines);
  const lastSegment = segments.at(-1);
  if (!lastSegment) {
    return [];
  }
  const lengthM = lastSegment.offsetM + lastSegment.lengthM;
  const selected: Candidate[] = [];

  const addCandidate = (candidate: Candidate) => {
    const isSeparate = selected.every(
      ({position}) =>
        calculateDistanceM(position, candidate.position) >= MIN_SEPARATION_M,
    );
    if (isSeparate) {
      selected.push(candidate);
    }
  };
  const addAtOffset = (offsetM: number) => {
    const segment = segments.find(
      each => each.offsetM + each.lengthM >= offsetM,
    );
    addCandidate(createCandidate(segment ?? lastSegment, offsetM));
  };

  const ownPinsFirst = pins.toSorted(
    (first, second) => Number(second.isOwn) - Number(first.isOwn),
  );
  for (const pin of ownPinsFirst) {
    const candidate =
      selected.length < MAX_PIN_CHECKPOINTS && snapToRoute(pin, segments);
    if (candidate) {
      addCandidate(candidate);
    }
  }
  addAtOffset(0);
  addAtOffset(lengthM);

  // Two intervals at least, so that a short loop cannot be completed at its start.
  const intervalCount = Math.min(
    MAX_INTERVAL_COUNT,
    Math.max(2, Math.floor(lengthM / MIN_INTERVAL_M)),
  );
  const intervalM = lengthM / intervalCount;
  for (let index = 1; index < intervalCount; index += 1) {
    const targetM = index * intervalM;
    if (
      selected.every(
        ({offsetM}) => Math.abs(offsetM - targetM) > intervalM * 0.75,
      )
    ) {
      addAtOffset(targetM);
    }
  }

  return selected
    .sort((first, second) => getSortKey(first) - getSortKey(second))
    .map(({name, position}, index) => ({
      ...roundCoordinate(position),
      name: name || `チェックポイント${index + 1}`,
      radiusM: DEFAULT_RADIUS_M,
    }));
}
