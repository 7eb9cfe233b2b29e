import {
  buildFix,
  CHECKPOINTS,
  getBalance,
  insertCourse,
  insertVirtualCourse,
  listAwards,
} from '../support/walkRecords';
import {expect, test} from './support/browserTest';
import {launchWalk, listLocationRequests, movePhone} from './support/walks';

const ONE_TRACKING_SESSION = [
  'Start watching position',
  'Start background tracking',
  'Stop watching position',
  'Stop background tracking',
];

test('acceptance 8: passing three checkpoints completes the course and adds its points once', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await insertCourse(server.db);
  await phone.launch({walker, position: buildFix(CHECKPOINTS[0], 51)});
  await phone.openTab('歩く');
  await phone.pressButton(/川沿いコース/);
  await phone.pressButton('歩きはじめる');
  await expect(phone.getText('南へ51m').first()).toBeVisible();
  for (const [index, checkpoint] of CHECKPOINTS.entries()) {
    await expect(phone.getText(`3か所中${index}か所を通過`)).toBeVisible();
    await movePhone(phone, checkpoint, 49);
  }
  await expect(phone.getText('+30 ポイント')).toBeVisible();
  expect(await listLocationRequests(phone)).toEqual(ONE_TRACKING_SESSION);
  await phone.pressButton('ホームへ戻る');
  await expect(page.getByTestId('home-balance')).toHaveText('30 ポイント');

  await phone.openTab('歩く');
  await phone.pressButton(/今年度は獲得済み/);
  await phone.pressButton('ポイントなしで歩く');
  await expect(phone.getButton('着きました')).toBeVisible();
  for (const checkpoint of CHECKPOINTS) {
    await movePhone(phone, checkpoint);
  }
  await expect(phone.getText('完歩おめでとうございます')).toBeVisible();
  expect(await listAwards(server.db, 'realCourse')).toMatchObject([
    {amount: 30},
  ]);
});

test('acceptance 9: 14,000 steps of 0.75 m complete a 10 km virtual course at 10.5 km', async ({
  phone,
  page,
  server,
}) => {
  const walker = await server.createWalker({heightCm: 166.7});
  await insertVirtualCourse(server.db);
  await phone.launch({walker, path: 'walk'});
  await phone.openTab('バーチャル');
  await phone.pressButton(/旧街道の旅/);
  await phone.pressButton('このコースに参加する');
  await phone.pressButton('参加する');
  await expect(page.getByTestId('virtual-progress')).toHaveText(
    '0.0 km / 10.0 km',
  );
  await phone.setSteps(14_000);
  await expect(page.getByTestId('virtual-progress')).toHaveText(
    '10.5 km / 10.0 km',
  );
  await expect(phone.getText('ゴールしました')).toBeVisible();
  await expect(phone.getText('榎の木陰です。')).toBeVisible();
  expect(await getBalance(walker)).toBe(70);
});

test('a walk survives a restart and a dead spot, and goes on from Home', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.setState({network: 'offline'});
  await movePhone(phone, CHECKPOINTS[0]);
  await expect(
    phone.getText('「市役所前」を通過しました。あと2か所です。'),
  ).toBeVisible();
  await movePhone(phone, CHECKPOINTS[1], -200);

  await page.goto('/');
  await expect(phone.getText('北へ200m')).toBeVisible();
  await movePhone(phone, CHECKPOINTS[1]);
  await movePhone(phone, CHECKPOINTS[2]);
  await expect(phone.getText('ゴールしました（送信待ち）')).toBeVisible();

  await phone.setClock('2026-10-17T09:00:00+09:00');
  await phone.setState({network: 'online'});
  await expect(page.getByTestId('home-balance')).toHaveText('30 ポイント');
});

test('the walk screen says why a position does not count', async ({
  phone,
  server,
  walker,
}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.pressButton('着きました');
  await expect(phone.getText('あと約300mあります')).toBeVisible();
  await phone.pressButton('閉じる');
  await movePhone(phone, CHECKPOINTS[0], 0, {accuracyM: 150});
  await expect(phone.getText('現在地の誤差が大きいため')).toBeVisible();
  await expect(phone.getText('3か所中0か所を通過')).toBeVisible();
});

test('giving up stops the tracking', async ({phone, server, walker}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.pressButton('コースを途中でやめる');
  await phone.pressButton('途中でやめる');
  await expect
    .poll(() => listLocationRequests(phone))
    .toEqual(ONE_TRACKING_SESSION);
  await expect(phone.getText('コースを歩いています')).toBeHidden();
});

test('being signed out stops the tracking', async ({phone, server, walker}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  server.clock.setTime('2026-10-14T12:05:00+09:00');
  await server.signIn(walker.contact);
  await movePhone(phone, CHECKPOINTS[0]);
  await expect
    .poll(() => listLocationRequests(phone))
    .toEqual(ONE_TRACKING_SESSION);
});

test('denied or approximate location disables the start and offers settings', async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertCourse(server.db);
  await phone.launch({walker, path: `courses/${id}`, locationAccess: 'denied'});
  await phone.pressButton('設定を開く');
  await expect(phone.getButton('歩きはじめる')).toBeDisabled();
  expect((await phone.getState()).systemRequests).toEqual([
    'Open app settings',
  ]);
  await phone.setState({locationAccess: 'approximate'});
  await expect(phone.getText('正確な位置情報が必要です')).toBeVisible();
  await expect(phone.getButton('歩きはじめる')).toBeDisabled();
  await phone.setState({locationAccess: 'precise'});
  await expect(phone.getButton('歩きはじめる')).toBeEnabled();
});

test('refusing the location prompt at the start leads to settings', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const {id} = await insertCourse(server.db);
  await phone.launch({
    walker,
    path: `courses/${id}`,
    locationAccess: 'undetermined',
    promptAnswer: 'deny',
  });
  await phone.pressButton('歩きはじめる');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: '設定を開く'})
    .click();
  expect((await phone.getState()).systemRequests).toEqual([
    'Open app settings',
  ]);
});

test('a withdrawn course is not shown from the cache', async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertCourse(server.db);
  await phone.launch({walker, path: `courses/${id}`});
  await expect(phone.getText('川沿いコース')).toBeVisible();
  await server.db.updateTable('courses').set({publishAt: null}).execute();
  await phone.pressButton('歩きはじめる');
  await expect(phone.getText('川沿いコース')).toBeHidden();
  await expect(phone.getText('掲載が終了した可能性があります')).toBeVisible();
});

test('signing out waits for the checkpoints of a walk finished offline', async ({
  phone,
  page,
  server,
  walker,
}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.setState({network: 'offline'});
  for (const checkpoint of CHECKPOINTS) {
    await movePhone(phone, checkpoint);
  }
  await expect
    .poll(() => listLocationRequests(phone))
    .toEqual(ONE_TRACKING_SESSION);
  await page.goto('/settings');
  await phone.pressButton('ログアウト');
  await phone.pressButton('ログアウトする');
  await expect(page.getByRole('alert')).toContainText('通信できませんでした');

  await phone.setState({network: 'online'});
  await phone.pressButton('ログアウトする');
  await expect(phone.getButton('はじめる・ログイン')).toBeVisible();
  expect(await getBalance(await server.signIn(walker.contact))).toBe(30);
});
