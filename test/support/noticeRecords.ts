import {TEST_NOW} from '../fakes/manualClock';
import {insertRow} from './records';

export function insertNotice(db, overrides = {}) {
  return insertRow(db, 'notices', {
    title: '遊歩道の工事について',
    body: '川沿いの遊歩道を補修します。\n\nう回路をご利用ください。',
    publishAt: TEST_NOW,
    ...overrides,
  });
}
