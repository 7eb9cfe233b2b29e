import {permissions} from './doubles/permissions';
import {
  openLocationSource,
  openPermittedLocationSource,
} from './support/locationWatches';

test('access is undetermined before the first request', async () => {
  expect(await openLocationSource().getAccess()).toBe('undetermined');
});

test('a repeated request resolves to precise access', async () => {
  const locationSource = await openPermittedLocationSource();
  expect(await locationSource.requestAccess()).toBe('precise');
});

test('approximate location is not reported as precise', async () => {
  permissions.allowsPreciseLocation = false;
  expect(await openLocationSource().requestAccess()).toBe('approximate');
});

test('a refusal is still reported after a restart', async () => {
  permissions.answer = 'blocked';
  await openLocationSource().requestAccess();
  expect(await openLocationSource().getAccess()).toBe('denied');
});

test('an expired one-time grant can be requested again', async () => {
  await openPermittedLocationSource();
  permissions.statuses = {};
  expect(await openLocationSource().getAccess()).toBe('undetermined');
});
