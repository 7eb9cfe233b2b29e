import {
  insertSurvey,
  SURVEY_QUESTIONS,
  VALID_ANSWERS,
} from '../support/surveyRecords';
import {expect, test} from './support/browserTest';

function getRadio(page, name) {
  return page.getByRole('radio', {name, exact: true});
}

test.beforeEach(async ({phone, page, server, walker}) => {
  await insertSurvey(server.db);
  await phone.launch({walker});
  await phone.pressButton(/歩く習慣について/);
  await getRadio(page, '毎日').click();
});

test('answering every type of question earns 20 points', async ({
  phone,
  page,
  server,
}) => {
  await page.getByRole('checkbox', {name: 'トイレ'}).click();
  await page.getByRole('checkbox', {name: 'ベンチ'}).click();
  await getRadio(page, '4').click();
  await phone.fillField('ご意見', '木かげがほしいです。');
  await phone.pressButton('回答を送る');
  await expect(phone.getText('+20 ポイント')).toBeVisible();

  await phone.pressButton('閉じる');
  await expect(page.getByTestId('home-balance')).toHaveText('20 ポイント');
  await expect(phone.getButton(/歩く習慣について/)).toBeHidden();
  expect(
    await server.db.selectFrom('surveyAnswers').select('answers').execute(),
  ).toEqual([{answers: VALID_ANSWERS}]);
});

test('an unanswered required question is scrolled into view', async ({
  phone,
}) => {
  await phone.pressButton('回答を送る');
  await expect(phone.getText('この質問にお答えください。')).toBeInViewport();
});

test('a draft survives leaving and a restart', async ({phone, page}) => {
  await phone.fillField('ご意見', '書きかけ');
  await phone.pressButton('戻る');
  await expect(phone.getButton(/続きから回答する/)).toBeVisible();
  await page.goto('/');
  await phone.pressButton(/続きから回答する/);
  await expect(getRadio(page, '毎日')).toBeChecked();
  await expect(page.getByRole('textbox', {name: 'ご意見'})).toHaveValue(
    '書きかけ',
  );
});

test('answers to questions that staff have changed are discarded', async ({
  phone,
  page,
  server,
}) => {
  await getRadio(page, '4').click();
  const questions = JSON.stringify(SURVEY_QUESTIONS.slice(0, 2));
  await server.db.updateTable('surveys').set({questions}).execute();
  await phone.pressButton('回答を送る');
  await expect(phone.getText('引き継げませんでした')).toBeVisible();
  await expect(getRadio(page, '毎日')).not.toBeChecked();
});

test('a failed submission keeps the answers for a retry', async ({
  phone,
  page,
}) => {
  await getRadio(page, '4').click();
  await phone.setState({network: 'offline'});
  await phone.pressButton('回答を送る');
  await expect(phone.getText('通信できませんでした')).toBeVisible();
  await phone.setState({network: 'online'});
  await phone.pressButton('回答を送る');
  await expect(phone.getText('+20 ポイント')).toBeVisible();
});
