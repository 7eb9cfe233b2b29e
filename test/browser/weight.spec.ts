import {listDates} from '@michikusa/core/rules/calendar';
import {QUERY_CACHE_KEY} from '../../src/store/storageRegistry';
import {listWeights, sendWeightEdits} from '../support/weightRecords';
import {expect, test} from './support/browserTest';
import {disconnectNetwork, reconnectNetwork} from './support/networkLoss';

function getChartPoints(page) {
  return page.getByRole('figure').locator('circle');
}

async function enterWeight(phone, text) {
  await phone.pressButton('体重を記録する');
  await phone.fillField('体重', text);
}

test('acceptance 7: 65.0 kg at 170 cm shows BMI 22.5 and adds a point to the graph', async ({
  phone,
  page,
  walker,
}) => {
  await sendWeightEdits(walker, {date: '2026-10-01', weightKg: 67});
  await phone.launch({walker, path: 'weight'});
  await expect(getChartPoints(page)).toHaveCount(1);
  await enterWeight(phone, '65.0');
  await expect(phone.getText('22.5')).toBeVisible();
  await phone.pressButton('保存する');
  await expect(phone.getButton(/10月14日 BMI 22\.5 65\.0 kg/)).toBeVisible();
  await expect(getChartPoints(page)).toHaveCount(2);
});

test('acceptance 11: a weight entered offline survives a restart and reaches the server', async ({
  phone,
  page,
  walker,
}) => {
  await sendWeightEdits(walker, {date: '2026-10-01', weightKg: 67});
  await phone.launch({walker, path: 'weight'});
  await expect
    .poll(() => page.evaluate(key => localStorage[key] ?? '', QUERY_CACHE_KEY))
    .toContain('"weightKg":67');

  await disconnectNetwork(page);
  await enterWeight(phone, '６５．０');
  await phone.pressButton('保存する');
  await expect(phone.getButton(/65\.0 kg 未送信/)).toBeVisible();

  await page.reload();
  await expect(phone.getText('時点の内容を表示しています')).toBeVisible();
  await expect(phone.getButton(/67\.0 kg/)).toBeVisible();
  await expect(phone.getButton(/65\.0 kg 未送信/)).toBeVisible();
  expect(await listWeights(walker)).toEqual([67]);

  await reconnectNetwork(page);
  await expect.poll(() => listWeights(walker)).toEqual([65, 67]);
  await expect(phone.getButton(/65\.0 kg$/)).toBeVisible();
});

test('the graph spaces its points by date', async ({phone, page, walker}) => {
  await sendWeightEdits(walker, {date: '2026-08-15'}, {date: '2026-10-04'}, {});
  await phone.launch({walker, path: 'weight'});
  await phone.openTab('90日間');
  await expect(getChartPoints(page)).toHaveCount(3);
  const [first, second, third] = await getChartPoints(page).evaluateAll(
    points => points.map(point => point.getBoundingClientRect().x),
  );
  expect((second - first) / (third - second)).toBeCloseTo(50 / 10);
});

test('scrolling reaches the oldest entry of a long log', async ({
  phone,
  page,
  walker,
}) => {
  const edits = listDates('2026-09-15', '2026-10-14').map(date => ({date}));
  await sendWeightEdits(walker, ...edits);
  await phone.launch({walker, path: 'weight'});
  await phone.getText('これまでの記録').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    expect(await phone.getButton(/2026年9月15日/).count()).toBe(1);
  }).toPass();
});

test('an entry can be added for an earlier date, edited and deleted', async ({
  phone,
  page,
  walker,
}) => {
  await phone.launch({walker, path: 'weight'});
  await enterWeight(phone, '65');
  await page.getByLabel('測った日').fill('2026-10-10');
  await phone.pressButton('保存する');

  await phone.pressButton(/10月10日/);
  await phone.fillField('体重', '64,5');
  await phone.pressButton('保存する');
  await expect.poll(() => listWeights(walker)).toEqual([64.5]);

  await phone.pressButton(/10月10日/);
  await phone.pressButton('この記録を削除する');
  await phone.pressButton('削除する');
  await expect(phone.getText('まだ記録がありません')).toBeVisible();
  await expect.poll(() => listWeights(walker)).toEqual([]);
});
