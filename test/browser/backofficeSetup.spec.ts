import {auditBackofficePage} from './support/auditBackofficePage';
import {clickButton, fillFields, openBackoffice} from './support/backoffice';
import {expect, test} from './support/browserTest';

test.describe('an empty installation', () => {
  test.use({hasCity: false});

  test('walks its first administrator through the settings', async ({
    page,
    server,
  }) => {
    await openBackoffice(page, server);
    await clickButton(page, '次へ');
    await expect(page.getByLabel('自治体名')).toHaveAccessibleDescription(
      '入力してください',
    );
    await fillFields(page, {自治体名: '若葉市', 担当部署: '健康推進課'});
    await clickButton(page, '次へ');

    await fillFields(page, {名前: '東区'});
    await clickButton(page, '地区を追加');
    await fillFields(page.getByRole('group', {name: '地区2'}), {名前: '西区'});
    await clickButton(page, '地区2を上へ');
    await auditBackofficePage(page, 'setup-wards');
    await clickButton(page, '次へ');

    await fillFields(page, {
      '利用規約（日本語）': '規約の本文',
      'プライバシーポリシー（日本語）': '方針の本文',
    });
    await auditBackofficePage(page, 'setup-terms');
    await clickButton(page, '次へ');
    await fillFields(page, {登録特典のポイント: '１００'});
    await auditBackofficePage(page, 'setup-points');
    await clickButton(page, '設定を完了する');

    await expect(
      page.getByRole('heading', {name: '初期設定が完了しました'}),
    ).toBeVisible();
    expect(await server.anonymous.api.city.getCity()).toMatchObject({
      name: '若葉市',
      areas: [{name: '西区'}, {name: '東区'}],
      welcomePoints: 100,
    });
  });

  test('tells other roles to wait', async ({page, server}) => {
    await openBackoffice(page, server, {role: 'editor', path: '/notices'});
    await expect(page.getByText('管理者が初期設定を済ませると')).toBeVisible();
  });
});

test('each saved change to the terms starts a new version', async ({
  page,
  server,
}) => {
  await openBackoffice(page, server, {path: '/settings'});
  for (const termsVersion of [2, 3]) {
    await fillFields(page, {'利用規約（日本語）': `改定${termsVersion}`});
    await clickButton(page, '保存');
    await expect(page.getByText(`第${termsVersion}版`)).toBeVisible();
  }
});

test('removing a ward keeps the others', async ({page, server}) => {
  await openBackoffice(page, server, {path: '/settings'});
  await clickButton(page, '地区1を削除');
  await clickButton(page, '保存');
  await expect(page.getByText('保存しました。')).toBeVisible();
  expect((await server.anonymous.api.city.getCity()).areas).toEqual([
    {id: server.areas[1].id, name: '南区', nameEn: 'Minami'},
  ]);
});
