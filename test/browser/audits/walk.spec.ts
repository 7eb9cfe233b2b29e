import {TEST_TODAY} from '../../fakes/manualClock';
import {
  CHECKPOINTS,
  insertCourse,
  insertEvent,
  insertRally,
  insertVirtualCourse,
} from '../../support/walkRecords';
import {auditQueryStates} from '../support/auditQueryStates';
import {auditScreen} from '../support/auditScreen';
import {expect, test} from '../support/browserTest';
import {launchWalk, movePhone} from '../support/walks';

const LONG_TITLE = '川沿いの桜並木と見晴らし公園をめぐる健康づくりコース';

async function auditWhenShown(phone, text, name) {
  await expect(phone.getText(text).first()).toBeVisible();
  await auditScreen(phone, name);
}

test('the course list and a course pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  await insertCourse(server.db, {
    title: LONG_TITLE,
    areaId: server.areas[0].id,
    isRecommended: true,
    isStepFree: true,
  });
  await phone.launch({
    walker,
    path: 'walk?section=events',
    locationAccess: 'approximate',
  });
  await auditWhenShown(phone, 'イベントはまだありません', 'walk-empty');
  await phone.openTab('コース');
  await auditWhenShown(phone, '段差なし', 'walk-courses');
  await phone.pressButton(/健康づくりコース/);
  await auditWhenShown(phone, '時間の目安', 'course');
});

test('a walk and its sheets pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  await launchWalk(
    phone,
    walker,
    await insertCourse(server.db, {title: LONG_TITLE}),
  );
  await auditScreen(phone, 'active-walk');
  await phone.pressButton('着きました');
  await auditWhenShown(phone, '到着を確認できませんでした', 'arrival-failure');
  await phone.pressButton('閉じる');
  await phone.pressButton('コースを途中でやめる');
  await auditWhenShown(phone, '途中でやめますか？', 'give-up');
});

test('switching courses and a timed-out walk pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  await launchWalk(phone, walker, await insertCourse(server.db));
  await phone.pressButton('戻る');
  await auditWhenShown(phone, 'コースを歩いています', 'home-active-walk');
  await phone.openNotification(`courses/${(await insertCourse(server.db)).id}`);
  await phone.pressButton('歩きはじめる');
  await auditWhenShown(phone, 'コースを切り替えますか？', 'switch-course');
  await phone.pressButton('このコースに切り替える');
  await expect(phone.getButton('着きました')).toBeVisible();
  await phone.setClock('2026-10-15T00:10:00+09:00');
  await auditWhenShown(phone, '時間切れで終了しました', 'walk-timed-out');
});

test("a walk's results pass the audit", async ({phone, server, walker}) => {
  await launchWalk(
    phone,
    walker,
    await insertCourse(server.db, {title: LONG_TITLE}),
  );
  await phone.setState({network: 'offline'});
  for (const checkpoint of CHECKPOINTS) {
    await movePhone(phone, checkpoint);
  }
  await auditWhenShown(phone, '送信待ち', 'walk-unconfirmed');
  await phone.setState({network: 'online'});
  await auditWhenShown(phone, '完歩おめでとうございます', 'walk-completed');
});

test('the virtual course screens pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  await insertVirtualCourse(server.db);
  await phone.launch({
    walker,
    path: 'walk?section=virtual',
    stepsByDate: {[TEST_TODAY]: 1900},
  });
  await auditWhenShown(phone, '全長10.0km', 'walk-virtual');
  await phone.pressButton(/旧街道の旅/);
  await phone.pressButton('このコースに参加する');
  await auditWhenShown(phone, 'コースに参加しますか？', 'virtual-join');
  await phone.pressButton('参加する');
  await phone.setSteps(5000);
  await auditWhenShown(phone, '榎の木陰です。', 'virtual-course');
  await phone.pressButton('このコースの参加をやめる');
  await auditWhenShown(phone, '参加をやめますか？', 'virtual-leave');
  await phone.pressButton('参加をやめる');
  await expect(phone.getButton('このコースに参加する')).toBeVisible();
});

test('the event screens pass the audit', async ({phone, server, walker}) => {
  await insertEvent(server.db);
  await phone.launch({walker, path: 'walk?section=events'});
  await auditWhenShown(phone, '開催中のイベント', 'walk-events');
  await phone.pressButton(/健康まつり/);
  await auditWhenShown(phone, '参加のしかた', 'event');
  await phone.pressButton('コードを入力');
  await phone.fillField('参加コード', 'ARUKU7');
  await auditScreen(phone, 'event-code');
  await phone.pressButton('参加する');
  await auditWhenShown(phone, '+40 ポイント', 'event-joined');
});

test('the stamp rally screens pass the audit', async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertRally(server.db);
  await phone.launch({walker, path: `events/${id}`});
  await auditWhenShown(phone, 'スタンプ 3個中0個', 'rally');
  await phone.pressButton('スタンプを押す');
  await auditWhenShown(phone, '+5 ポイント', 'stamp-result');
  await phone.pressButton('スタンプ帳を見る');
  await auditWhenShown(phone, '2026年10月14日', 'stamp-book');
});

test("the Walk tab's query states pass the audit", async ({
  phone,
  server,
  walker,
}) => {
  await insertCourse(server.db);
  await phone.launch({walker, path: 'walk'});
  await auditQueryStates(phone, 'walk', phone.getText('川沿いコース'));
});

for (const [name, pathPrefix, insertRecord, expectedText] of [
  ['course', 'courses', insertCourse, '時間の目安'],
  ['virtual-course', 'virtual-courses', insertVirtualCourse, '一里塚'],
  ['event', 'events', insertEvent, '健康まつり'],
]) {
  test(`the ${name} screen's query states pass the audit`, async ({
    phone,
    server,
    walker,
  }) => {
    const {id} = await insertRecord(server.db);
    await phone.launch({walker, path: `${pathPrefix}/${id}`});
    await auditQueryStates(phone, name, phone.getText(expectedText));
  });
}

test("a rally's and its stamp book's query states pass the audit", async ({
  phone,
  server,
  walker,
}) => {
  const {id} = await insertRally(server.db);
  await phone.launch({walker, path: `events/${id}`});
  await auditQueryStates(phone, 'rally', phone.getText('参加のしかた'));
  await phone.pressButton(/スタンプ帳/);
  await auditQueryStates(
    phone,
    'stamp-book',
    phone.getText('まだ押していません').first(),
  );
});
