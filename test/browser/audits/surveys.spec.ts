import {TEST_NOW} from '../../fakes/manualClock';
import {insertSurvey} from '../../support/surveyRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';

test('the survey screens pass the audit', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await insertSurvey(server.db);
  await insertSurvey(server.db, {
    title: '川沿いの遊歩道の使いやすさについてのアンケート',
    closesAt: TEST_NOW,
  });
  await phone.launch({walker, path: 'surveys'});
  await expect(phone.getText('受付終了')).toBeVisible();
  await auditScreen(phone, 'surveys');

  await phone.pressButton(/歩く習慣について/);
  await page.getByRole('radio', {name: '毎日'}).click();
  await auditScreen(phone, 'survey-form');
  await page.getByRole('radio', {name: '5 歩きやすい'}).click();
  await phone.pressButton('回答を送る');
  await expect(phone.getText('+20 ポイント')).toBeVisible();
  await auditScreen(phone, 'survey-thanks');

  await phone.pressButton('閉じる');
  await phone.pressButton(/回答済み/);
  await expect(phone.getText('あなたの回答')).toBeVisible();
  await auditScreen(phone, 'survey-answers');
});

test('an empty survey list passes the audit in each query state', async ({
  phone,
  walker,
}) => {
  await phone.launch({walker, path: 'surveys'});
  await auditQueryStates(
    phone,
    'surveys',
    phone.getText('いまはアンケートがありません'),
  );
  await auditScreen(phone, 'surveys-empty');
});

test('a closed survey passes the audit in each query state', async ({
  phone,
  server,
  walker,
}) => {
  const survey = await insertSurvey(server.db, {closesAt: TEST_NOW});
  await phone.launch({walker, path: `surveys/${survey.id}`});
  await auditQueryStates(phone, 'survey', phone.getText('に終了しました'));
  await auditScreen(phone, 'survey-closed');
});
