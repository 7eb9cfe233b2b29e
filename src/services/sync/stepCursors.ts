import type {StepSyncResult} from '@michikusa/core/contract/steps';
import {
  addDays,
  getFiscalYear,
  getFiscalYearFirstDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {RESYNC_DAYS} from '@michikusa/core/rules/steps';
import type {StepCursor} from '../../store/syncQueue';

function findLatestDate(dates: (IsoDate | undefined)[]): IsoDate | undefined {
  return dates.filter(Boolean).sort().pop();
}

function findCursor(cursors: StepCursor[], walkerId: string) {
  return cursors.find(cursor => cursor.walkerId === walkerId);
}

/** Removes the account's cursor when `lastQueuedDate` is undefined. */
function replaceCursor(
  cursors: StepCursor[],
  walkerId: string,
  {lastQueuedDate, lastAcceptedDate}: Partial<StepCursor>,
): StepCursor[] {
  const otherCursors = cursors.filter(cursor => cursor.walkerId !== walkerId);
  return lastQueuedDate
    ? [...otherCursors, {walkerId, lastQueuedDate, lastAcceptedDate}]
    : otherCursors;
}

/** Never moves back, so turning the phone's clock back releases no day to another account. */
export function advanceQueuedDate(
  cursors: StepCursor[],
  walkerId: string,
  queuedDates: IsoDate[],
): StepCursor[] {
  const cursor = findCursor(cursors, walkerId);
  return replaceCursor(cursors, walkerId, {
    ...cursor,
    lastQueuedDate: findLatestDate([cursor?.lastQueuedDate, ...queuedDates]),
  });
}

export function advanceAcceptedDate(
  cursors: StepCursor[],
  walkerId: string,
  results: StepSyncResult['days'],
): StepCursor[] {
  const cursor = findCursor(cursors, walkerId);
  const lastAcceptedDate = findLatestDate([
    cursor?.lastAcceptedDate,
    ...results.filter(day => day.status === 'accepted').map(day => day.date),
  ]);
  // A date from a clock that ran ahead would keep other accounts off this phone until it arrives.
  const hasFutureDate = results.some(day => day.status === 'futureDate');
  return replaceCursor(cursors, walkerId, {
    lastAcceptedDate,
    lastQueuedDate: hasFutureDate
      ? lastAcceptedDate
      : findLatestDate([cursor?.lastQueuedDate, lastAcceptedDate]),
  });
}

export function getResyncFirstDate(today: IsoDate): IsoDate {
  return addDays(today, 1 - RESYNC_DAYS);
}

/** This phone's steps up to the returned day went to another account, and must not earn twice. */
export function getLastDateOfOtherAccounts(
  cursors: StepCursor[],
  walkerId: string | null,
): IsoDate | undefined {
  return findLatestDate(
    cursors
      .filter(cursor => cursor.walkerId !== walkerId)
      .map(cursor => cursor.lastQueuedDate),
  );
}

/** The earliest day to read: 1 April on a first sync, and always the last week. */
export function getFirstDateToRead(
  cursors: StepCursor[],
  walkerId: string,
  today: IsoDate,
): IsoDate {
  const lastAcceptedDate = findCursor(cursors, walkerId)?.lastAcceptedDate;
  // A watch may have added to the last synced week while the app stayed closed.
  const cursorDate = lastAcceptedDate
    ? getResyncFirstDate(lastAcceptedDate)
    : getFiscalYearFirstDate(getFiscalYear(today));
  const resyncDate = getResyncFirstDate(today);
  return cursorDate < resyncDate ? cursorDate : resyncDate;
}
