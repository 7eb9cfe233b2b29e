import {STORAGE_REGISTRY} from '../../src/store/storageRegistry';
import {insertNotice} from '../support/noticeRecords';
import {expect, test} from './support/browserTest';

test('a new notice raises a notification that opens it and marks it read', async ({
  phone,
  page,
  server,
  walker,
}) => {
  const publishAt = '2026-10-14T13:00:00+09:00';
  await insertNotice(server.db);
  await insertNotice(server.db, {title: '相談会のご案内', publishAt});
  await phone.launch({walker});
  await page.waitForFunction(
    key => key in localStorage,
    STORAGE_REGISTRY.notifiedNotices.key,
  );

  await phone.setClock(publishAt);
  await expect(phone.getButton('お知らせ（未読2件）')).toBeVisible();
  await expect
    .poll(phone.getState)
    .toMatchObject({notifications: [{title: '相談会のご案内'}]});

  const {notifications} = await phone.getState();
  await phone.openNotification(notifications[0].linkPath);
  await expect(page.getByRole('heading', {name: '相談会'})).toBeVisible();
  await phone.pressButton('戻る');
  await expect(phone.getButton('お知らせ（未読1件）')).toBeVisible();
});

test('marking all as read clears the badge', async ({
  phone,
  server,
  walker,
}) => {
  await insertNotice(server.db);
  await insertNotice(server.db);
  await phone.launch({walker});
  await phone.pressButton('お知らせ（未読2件）');
  await phone.pressButton('すべて既読にする');
  await expect(phone.getText('未読')).toHaveCount(0);
  await phone.pressButton('戻る');
  await expect(phone.getButton('お知らせ')).toBeVisible();
});
