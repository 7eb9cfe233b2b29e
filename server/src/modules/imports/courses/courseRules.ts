import type {ImportedCourse} from '@michikusa/core/contract/staff/imports';
import {calculateDistanceM} from '@michikusa/core/rules/geo';
import type {ImportRules} from '../planImport';

/** A route that starts farther than this from a course of the same name is another course. */
const MAX_REVISION_DISTANCE_M = 1000;

export type StoredCourse = ImportedCourse & {
  id: string;
  publishAt: Date | null;
};

function getRouteKey({polylines}: ImportedCourse): string {
  return JSON.stringify(polylines, ['lat', 'lng']);
}

function getNameAndRouteKey(course: ImportedCourse): string {
  return `${course.name}\n${getRouteKey(course)}`;
}

function startsNearRoute(
  course: ImportedCourse,
  stored: ImportedCourse,
): boolean {
  const start = course.polylines[0]?.[0];
  const storedPoints = stored.polylines.flat();
  return (
    storedPoints.length === 0 ||
    storedPoints.some(
      point =>
        start && calculateDistanceM(start, point) <= MAX_REVISION_DISTANCE_M,
    )
  );
}

export const COURSE_RULES: ImportRules<ImportedCourse, StoredCourse> = {
  getDuplicateKey: getNameAndRouteKey,
  matchRules: [
    {getKey: getNameAndRouteKey},
    {getKey: getRouteKey},
    {getKey: course => course.name, isMatch: startsNearRoute},
  ],
  // Only the route is compared, so that a title or checkpoints that staff adjusted are kept.
  listChanges: (course, stored) =>
    getRouteKey(course) === getRouteKey(stored)
      ? []
      : [
          {
            field: 'route',
            before: `${stored.lengthM} m`,
            after: `${course.lengthM} m`,
          },
        ],
  findProtection: stored => (stored.publishAt ? 'published' : undefined),
};
