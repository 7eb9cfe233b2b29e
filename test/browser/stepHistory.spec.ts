import {TEST_TODAY} from '../fakes/manualClock';
import {expect, test} from './support/browserTest';

const STEPS_BY_DATE = {
  '2026-04-02': 3000,
  '2026-10-05': 4000,
  '2026-10-12': 9000,
  [TEST_TODAY]: 5200,
};

test.beforeEach(({phone, walker}) =>
  phone.launch({walker, path: 'steps', stepsByDate: STEPS_BY_DATE}),
);

test('a week shows its total and average, and pages back', async ({phone}) => {
  await expect(phone.getText('14,200 歩')).toBeVisible();
  await expect(phone.getText('7,100 歩')).toBeVisible();
  await expect(phone.getButton('次の期間')).toBeDisabled();
  await phone.pressButton('前の期間');
  await expect(phone.getButton('10月5日(月) 4,000歩')).toBeVisible();
});

test("an old month opens its weeks, its days and a day's details", async ({
  phone,
  page,
}) => {
  await phone.openTab('月別');
  await phone.pressButton('前の期間');
  await phone.pressButton(/2026年4月/);
  await phone.pressButton(/3月30日〜4月5日/);
  await phone.pressButton(/4月2日/);
  await expect(page.getByRole('dialog')).toContainText(
    /5ポイント.*ヘルスケア.*2026年10月14日 12:00/,
  );
});

test('the goal is saved only within its limits', async ({phone}) => {
  await phone.pressButton('目標を変える');
  await phone.fillField('1日の目標歩数', '999');
  await phone.pressButton('保存する');
  await expect(phone.getText('1,000〜50,000の数字')).toBeVisible();
  await phone.fillField('1日の目標歩数', '５，０００');
  await phone.pressButton('保存する');
  await expect(phone.getText('点線は目標の5,000歩です。')).toBeVisible();
});

test('steps walked offline are shown and marked', async ({phone}) => {
  await expect(phone.getButton('10月14日(水) 5,200歩')).toBeVisible();
  await phone.setState({network: 'offline'});
  await phone.setSteps(6000);
  await expect(phone.getButton('10月14日(水) 6,000歩 未送信')).toBeVisible();
});
