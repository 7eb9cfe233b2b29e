import {addDays, listDates} from '@michikusa/core/rules/calendar';
import {TEST_TODAY} from '../../fakes/manualClock';
import {sendWeightEdits} from '../../support/weightRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

test('step history and its sheets pass the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  server.clock.setTime('2026-10-17T12:00:00+09:00');
  const days = listDates('2026-05-20', '2026-10-17').map((date, index) => ({
    date,
    steps: 2500 + 15 * index + ((index * 2713) % 7000),
    source: 'healthKit',
  }));
  await walker.api.steps.syncSteps({body: {days}});
  await server.db
    .updateTable('dailySteps')
    .set({correctionReason: '歩数計の誤作動のため'})
    .where('date', '=', TEST_TODAY)
    .execute();
  await phone.launch({walker, path: 'steps'});
  await expect(page.getByRole('figure')).toBeVisible();
  await auditScreen(phone, 'steps-days');
  await phone.pressButton(/10月14日/);
  await auditScreen(phone, 'steps-day-sheet');
  await phone.pressButton('閉じる');
  await phone.openTab('週別');
  await auditScreen(phone, 'steps-weeks');
  await phone.openTab('月別');
  await phone.pressButton('目標を変える');
  await auditScreen(phone, 'steps-goal');
});

test('the weight screens pass the audit', async ({phone, page, walker}) => {
  const edits = [0, 1, 2, 5, 6, 9, 15, 16, 20, 24, 29].map(daysAgo => ({
    date: addDays(TEST_TODAY, -daysAgo),
    weightKg: (650 + daysAgo - (daysAgo % 3) * 3) / 10,
  }));
  await sendWeightEdits(walker, ...edits);
  await phone.launch({walker, path: 'weight'});
  await expect(page.getByRole('figure')).toBeVisible();
  await auditScreen(phone, 'weight');
  await phone.pressButton('体重を記録する');
  await phone.pressButton('保存する');
  await expect(phone.getText('20.0〜300.0の数字')).toBeVisible();
  await auditScreen(phone, 'weight-new');
  await phone.pressButton('戻る');
  await phone.pressButton(/10月13日/);
  await phone.pressButton('この記録を削除する');
  await auditScreen(phone, 'weight-delete');
});

test('the sync status passes the audit', async ({phone, walker}) => {
  await phone.launch({
    walker,
    path: 'sync',
    platform: 'android',
    stepsByDate: {'2026-10-13': 250_000, [TEST_TODAY]: 1000},
  });
  await expect(phone.getButton('確認しました')).toBeVisible();
  await auditScreen(phone, 'sync-refused');
  await phone.pressButton('確認しました');
  await phone.setState({network: 'offline'});
  await phone.setSteps(1500);
  await expect(phone.getText('1,500歩')).toBeVisible();
  await auditScreen(phone, 'sync-pending');
});

test('empty step history passes the audit in each query state', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: 'steps', healthAccess: 'denied'});
  await auditQueryStates(
    phone,
    'steps',
    phone.getText('この期間の記録はありません'),
  );
  await auditScreen(phone, 'steps-empty');
  await phone.pressButton('歩数の連携を確認する');
  await expect(phone.getText('歩数を読み取れていません')).toBeVisible();
  await auditScreen(phone, 'sync-denied');
});

test('an empty weight log passes the audit in each query state', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: 'weight'});
  await auditQueryStates(
    phone,
    'weight',
    phone.getText('まだ記録がありません'),
  );
  await auditScreen(phone, 'weight-empty');
});
