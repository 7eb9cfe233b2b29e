import {fireEventAsync, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {TEST_TODAY} from '../fakes/manualClock';
import {
  createSignedInPhone,
  fillField,
  launchSignedInApp,
  pressButton,
} from './support/testPhone';

async function layOutChart(label) {
  await fireEventAsync(await screen.findByLabelText(label), 'layout', {
    nativeEvent: {layout: {width: 320}},
  });
}

test('the step chart draws an axis that reaches above the goal', async () => {
  const phone = await createSignedInPhone();
  phone.stepSource.setSteps(TEST_TODAY, 1200);
  phone.api.stepHistory.getStepHistory = async () => ({
    days: [],
    earliestDate: null,
    dailyGoal: 8000,
    heightCm: 170,
    latestWeightKg: null,
  });
  await phone.launchApp('steps');
  await layOutChart(/いちばん高い棒は1,200歩/);
  expect(
    screen.getByText('10,000', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test('a weight is charted and marked even if the list has never loaded', async () => {
  const phone = await createSignedInPhone();
  phone.server.failRequests('weight.listWeightEntries');
  phone.server.failRequests('weight.syncWeight');
  await phone.launchApp('weight');
  await pressButton('体重を記録する');
  await fillField('体重', '65,0');
  await pressButton('保存する');
  await layOutChart(/記録は1件、最低65\.0kg/);
  expect(screen.getAllByText('未送信')).not.toHaveLength(0);
});

test("the help for 0 steps names this platform's settings", async () => {
  await launchSignedInApp('sync');
  const expectedText = Platform.select({
    ios: /モーションとフィットネス/,
    android: /データとアクセス/,
  });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
