import {loadDemoCity} from '../../dev/demo/loadDemoCity';
import {runDueJobs} from '../../dev/server/dueJobs';
import {
  findAccessibilityViolations,
  saveScreenshot,
  waitForStableLayout,
} from './support/auditScreen';
import {
  listLinkedPaths,
  openBackoffice,
  visitBackoffice,
} from './support/backoffice';
import {expect, test} from './support/browserTest';

const VARIANTS = [
  {locale: 'ja-JP', colorScheme: 'light'},
  {locale: 'en-GB', colorScheme: 'dark'},
] as const;

const SIGNED_OUT_PATHS = ['/login', '/forgot-password', '/set-password'];
const UNLINKED_PATHS = ['/change-password', '/access-denied', '/unknown-page'];
const CRAWL_TIMEOUT_MS = 600_000;
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/;
const UNTRANSLATED_TEXT_PATTERN = /%\{\w+\}|^[a-z]\w+(?:\.[a-z]\w+)+$/m;

/** Paths that differ only in a record id, a year or a query show the same screen. */
function getScreenName(path) {
  return path
    .split('?')[0]
    .replace(UUID_PATTERN, 'id')
    .replace(/\d{4}/, 'year')
    .replaceAll('/', '-');
}

async function auditPath(page, server, path, variant) {
  await visitBackoffice(page, server, path);
  await waitForStableLayout(page);
  await expect(page.getByRole('heading', {level: 1})).toBeVisible();
  await expect(page.locator('.MuiCircularProgress-root')).toHaveCount(0);
  await waitForStableLayout(page);
  await saveScreenshot(page, `${variant.colorScheme}${getScreenName(path)}`);

  const text = await page.getByRole('main').innerText();
  expect.soft(await findAccessibilityViolations(page), path).toEqual([]);
  expect.soft(text, path).not.toMatch(UNTRANSLATED_TEXT_PATTERN);
}

test.use({hasCity: false});

for (const variant of VARIANTS) {
  test.describe(`${variant.locale}, ${variant.colorScheme}`, () => {
    test.use(variant);

    test('every screen reachable from the menu is translated and meets WCAG AA', async ({
      page,
      server,
    }) => {
      test.setTimeout(CRAWL_TIMEOUT_MS);
      await loadDemoCity(server.context);
      await runDueJobs(server.context, new Date(0));
      await openBackoffice(page, server);

      const pendingPaths = ['/', ...UNLINKED_PATHS];
      const auditedScreens = new Set();
      for (const path of pendingPaths) {
        if (!auditedScreens.has(getScreenName(path))) {
          auditedScreens.add(getScreenName(path));
          await auditPath(page, server, path, variant);
          pendingPaths.push(...(await listLinkedPaths(page)));
        }
      }
      expect(auditedScreens).toContain(getScreenName('/walkers/id/show'));
    });

    test('the screens before sign-in and set-up are translated and meet WCAG AA', async ({
      page,
      server,
    }) => {
      for (const path of SIGNED_OUT_PATHS) {
        await auditPath(page, server, path, variant);
      }
      await page.goto('about:blank');
      await openBackoffice(page, server, {path: '/setup'});
      await auditPath(page, server, '/setup', variant);
    });
  });
}
