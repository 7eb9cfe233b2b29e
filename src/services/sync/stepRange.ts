import {
  addDays,
  getFiscalYear,
  getFiscalYearFirstDate,
  type IsoDate,
} from '@michikusa/core/rules/calendar';
import {RESYNC_DAYS} from '@michikusa/core/rules/steps';
import type {StepCursor} from '../../store/syncQueue';

export function getResyncFirstDate(today: IsoDate): IsoDate {
  return addDays(today, 1 - RESYNC_DAYS);
}

/** The earliest day to read: the last one queued, or 1 April on a first sync, and always the last week. */
export function getFirstDateToRead(
  cursors: StepCursor[],
  walkerId: string,
  today: IsoDate,
): IsoDate {
  const cursor = cursors.find(candidate => candidate.walkerId === walkerId);
  const cursorDate =
    cursor?.lastQueuedDate ?? getFiscalYearFirstDate(getFiscalYear(today));
  const resyncDate = getResyncFirstDate(today);
  return cursorDate < resyncDate ? cursorDate : resyncDate;
}

/** This phone's steps up to the returned day went to another account, and must not earn twice. */
export function getLastDateOfOtherAccounts(
  cursors: StepCursor[],
  walkerId: string | null,
): IsoDate | undefined {
  return cursors
    .filter(cursor => cursor.walkerId !== walkerId)
    .map(cursor => cursor.lastQueuedDate)
    .sort()
    .pop();
}
