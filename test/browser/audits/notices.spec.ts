import {randomUUID} from 'node:crypto';
import {insertIllustration} from '../../../dev/demo/images';
import {BENCH_ILLUSTRATION} from '../../../dev/demo/noticeIllustrations';
import {TEST_NOW} from '../../fakes/manualClock';
import {insertNotice} from '../../support/noticeRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

test('the notice screens pass the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await insertNotice(server.db);
  await insertNotice(server.db, {
    title: '川沿いの遊歩道にベンチを増やしました（北区・南区）',
    imageId: await insertIllustration(server.context, BENCH_ILLUSTRATION),
    publishAt: TEST_NOW,
  });
  await phone.launch({walker, path: 'notices'});
  await expect(phone.getText('未読 2件')).toBeVisible();
  await auditScreen(phone, 'notices');
  await auditQueryStates(phone, 'notices', phone.getText('未読 2件'));
  await phone.pressButton(/ベンチ/);
  await expect(page.getByRole('heading', {name: 'ベンチ'})).toBeVisible();
  await auditScreen(phone, 'notice');
  await auditQueryStates(
    phone,
    'notice',
    page.getByRole('heading', {name: 'ベンチ'}),
  );
});

test('a withdrawn notice and an empty list pass the audit', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: `notices/${randomUUID()}`});
  await expect(phone.getText('掲載が終了した')).toBeVisible();
  await expect(phone.getButton('もう一度試す')).toBeHidden();
  await auditScreen(phone, 'notice-withdrawn');
  await phone.openNotification('notices');
  await expect(phone.getText('お知らせはありません')).toBeVisible();
  await auditScreen(phone, 'notices-empty');
});
