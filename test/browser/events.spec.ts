import {
  buildFix,
  getBalance,
  insertEvent,
  insertRally,
} from '../support/walkRecords';
import {expect, test} from './support/browserTest';
import {listLocationRequests, movePhone} from './support/walks';

test('a check-in is refused from 5 km with the distance, and earns at the venue', async ({
  phone,
  server,
  walker,
}) => {
  const event = await insertEvent(server.db);
  await phone.launch({walker, position: buildFix(event, 5000)});
  await phone.pressButton(/健康まつり/);
  await phone.pressButton('チェックイン');
  await expect(phone.getText('あと約5,000mあります')).toBeVisible();
  expect(await listLocationRequests(phone)).toEqual([
    'Start watching position',
    'Stop watching position',
  ]);
  await movePhone(phone, event, 49);
  await phone.pressButton('もう一度試す');
  await expect(phone.getText('+40 ポイント')).toBeVisible();
});

test('without location access, the code still joins an event', async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertEvent(server.db);
  await phone.launch({walker, path: `events/${id}`, locationAccess: 'denied'});
  await expect(phone.getButton('チェックイン')).toBeDisabled();
  await phone.pressButton('コードを入力');
  await phone.fillField('参加コード', 'ARUKU9');
  await phone.pressButton('参加する');
  await expect(phone.getText('参加コードが違います')).toBeVisible();
  await phone.fillField('参加コード', 'ａｒｕｋｕー７');
  await phone.pressButton('参加する');
  await expect(phone.getText('+40 ポイント')).toBeVisible();
});

test('an event that ends while its screen is open refuses the check-in', async ({
  phone,
  server,
  walker,
}) => {
  const event = await insertEvent(server.db);
  await phone.launch({walker, path: `events/${event.id}`});
  await expect(phone.getButton('チェックイン')).toBeEnabled();
  await phone.page.route('**/check-in', route => {
    server.clock.setTime(event.endsAt);
    return route.continue();
  });
  await phone.pressButton('チェックイン');
  await expect(phone.getText('このイベントは終了しました。')).toBeVisible();
  await expect(phone.getButton('もう一度試す')).toBeHidden();
  expect(await getBalance(walker)).toBe(0);
});

test('a second press at a stamped spot says that it is stamped', async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertRally(server.db);
  await phone.launch({walker, path: `events/${id}`});
  await phone.pressButton('スタンプを押す');
  await expect(phone.getText('スタンプ 3個中1個')).toBeVisible();
  await phone.pressButton('閉じる');
  await phone.pressButton('スタンプを押す');
  await expect(phone.getText('ここのスタンプは押してあります')).toBeVisible();
});

test('stamping every spot fills the stamp book and earns the bonus', async ({
  phone,
  server,
  walker,
}) => {
  const {id, spots} = await insertRally(server.db);
  await phone.launch({walker, path: `events/${id}`});
  await phone.pressButton('ここからの距離を調べる');
  await expect(phone.getText('東へ600m')).toBeVisible();
  for (const spot of spots.slice(0, 2)) {
    await movePhone(phone, spot);
    await phone.pressButton('スタンプを押す');
    await expect(phone.getText('+5 ポイント')).toBeVisible();
    await phone.pressButton('閉じる');
  }
  await movePhone(phone, spots[2]);
  await phone.pressButton('スタンプを押す');
  await expect(phone.getText('+45 ポイント')).toBeVisible();
  await phone.pressButton('スタンプ帳を見る');
  await expect(phone.getText('2026年10月14日')).toHaveCount(3);
  expect(await getBalance(walker)).toBe(55);
});
