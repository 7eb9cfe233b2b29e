import {saveScreenshot} from './support/auditScreen';
import {
  clickButton,
  fillFields,
  listLinkedPaths,
  openBackoffice,
  visitBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

const CRAWL_TIMEOUT_MS = 300_000;
const RECORD_ID = '00000000-0000-4000-8000-000000000001';

/** Pages to which only a loaded page links. The edit page of each create page is added to these. */
const RECORD_PATHS = [
  `/draws/${RECORD_ID}/show`,
  `/staff/${RECORD_ID}`,
  `/walkers/${RECORD_ID}/show`,
  '/settlements/2026',
  '/settlements/2026/statements',
];

const PATHS_WITHOUT_QUERIES = [
  '/companies/create',
  '/events/create',
  '/imports/courses',
  '/notices/create',
  '/rewards/create',
  '/surveys/create',
  '/virtualCourses/create',
  '/walkers',
];

const SERVER_ERROR = {
  name: 'server-error',
  message: 'サーバーで問題が起きました',
  failRoute: route =>
    route.fulfill({status: 500, json: {code: 'internal_error', message: ''}}),
};
const NETWORK_ERROR = {
  name: 'network-error',
  message: 'サーバーに接続できない',
  failRoute: route => route.abort('internetdisconnected'),
};

/** Holds every API request until `failReplies`, which also fails later ones until `holdReplies`. */
async function interceptApi(page) {
  const heldRoutes = [];
  const holdRoute = route => heldRoutes.push(route);
  let handleRoute = holdRoute;
  await page.route('**/v1/**', route => handleRoute(route));
  return {
    holdReplies() {
      handleRoute = holdRoute;
    },
    async failReplies({failRoute}) {
      handleRoute = failRoute;
      await Promise.all(heldRoutes.splice(0).map(failRoute));
    },
  };
}

async function expectLoadingThenFailure(page, api, path, failure) {
  const screenName = path.replaceAll('/', '-');
  await expect(page.getByRole('progressbar').first(), path).toBeVisible();
  await expect(page.getByRole('heading', {level: 1}), path).toBeVisible();
  await saveScreenshot(page, `loading${screenName}`);

  await api.failReplies(failure);
  await expect(page.getByRole('progressbar'), path).toHaveCount(0);
  // A course's form loads its wards and its map separately.
  const alertCount = path.startsWith('/courses/create') ? 2 : 1;
  expect(await page.getByRole('alert').allInnerTexts(), path).toEqual(
    Array(alertCount).fill(expect.stringContaining(failure.message)),
  );
  await saveScreenshot(page, `${failure.name}${screenName}`);
}

test('every page shows that it is loading, then its error once, and retries', async ({
  page,
  server,
}) => {
  test.setTimeout(CRAWL_TIMEOUT_MS);
  await openBackoffice(page, server, {path: '/walkers'});
  await expect(page.getByRole('navigation')).toBeVisible();
  const api = await interceptApi(page);

  const paths = new Set([...(await listLinkedPaths(page)), ...RECORD_PATHS]);
  for (const path of paths) {
    paths.add(path.replace(/create$/, RECORD_ID));
    if (!PATHS_WITHOUT_QUERIES.includes(path)) {
      api.holdReplies();
      await visitBackoffice(page, server, path);
      await expectLoadingThenFailure(page, api, path, SERVER_ERROR);

      api.holdReplies();
      await clickButton(page.getByRole('alert').first(), 'もう一度試す');
      await expectLoadingThenFailure(page, api, path, NETWORK_ERROR);
      for (const linkedPath of await listLinkedPaths(page)) {
        paths.add(linkedPath);
      }
    }
  }
  expect(paths).toContain(`/schoolReports/${RECORD_ID}`);
});

test('a failure to load the session does not ask to sign in again', async ({
  page,
  server,
}) => {
  const api = await interceptApi(page);
  await api.failReplies(SERVER_ERROR);
  await openBackoffice(page, server, {path: '/schools'});
  await expect(page.getByRole('alert')).toContainText(SERVER_ERROR.message);
  await saveScreenshot(page, 'server-error-session');
  await page.unrouteAll();
  await clickButton(page, 'もう一度試す');
  await expect(page.getByText('まだ学校がありません')).toBeVisible();
});

const FORMS = [
  {
    path: '/notices/create',
    values: {タイトル: '歩こう月間', 本文: '11月です。'},
    submitName: '保存',
    successText: '保存しました。',
  },
  {
    path: '/staff',
    openName: '職員を招待',
    values: {氏名: '窓口担当', メールアドレス: 'desk@example.com'},
    submitName: '招待メールを送る',
    successText: 'メールを送りました。',
  },
];

for (const {path, openName, values, submitName, successText} of FORMS) {
  test(`the form at ${path} keeps its input through failed saves`, async ({
    page,
    server,
  }) => {
    await openBackoffice(page, server, {path});
    if (openName) {
      await expect(page.getByRole('table')).toBeVisible();
      await clickButton(page, openName);
    }
    const form = page.locator('form').last();
    await fillFields(form, values);
    const api = await interceptApi(page);
    for (const failure of [SERVER_ERROR, NETWORK_ERROR]) {
      await api.failReplies(failure);
      await clickButton(form, submitName);
      await expect(form.getByRole('alert')).toContainText(failure.message);
    }
    await page.unrouteAll();
    await clickButton(form, submitName);
    await expect(page.getByText(successText)).toBeVisible();
  });
}
