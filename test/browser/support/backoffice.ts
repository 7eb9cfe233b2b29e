import {STAFF_SESSION_COOKIE} from '../../../server/src/modules/staff/sessions';
import {findAccessibilityViolations} from './auditScreen';
import {expect} from './browserTest';

const DESKTOP_VIEWPORT = {width: 1366, height: 900};

/** Opens the back office at `path`, such as `/notices`, without signing in. */
export async function visitBackoffice(page, server, path = '/') {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${server.url}/admin/#${path}`);
}

/** Opens the back office signed in as `staff`, or as a new member with `role`, whom it returns. */
export async function openBackoffice(
  page,
  server,
  {role = 'administrator', path = '/', staff = undefined} = {},
) {
  const member = staff ?? (await server.createStaff(role));
  await page.context().addCookies([
    {
      name: STAFF_SESSION_COOKIE,
      value: member.token,
      domain: new URL(server.url).hostname,
      path: '/v1/staff',
    },
  ]);
  await visitBackoffice(page, server, path);
  return member;
}

export function listLinkedPaths(page) {
  return page
    .locator('a[href^="#/"]')
    .evaluateAll(links => links.map(link => link.hash.slice(1)));
}

export function clickButton(scope, name) {
  return scope.getByRole('button', {name, exact: true}).click();
}

export function clickLink(scope, name) {
  return scope.getByRole('link', {name, exact: true}).click();
}

/** Fills each field whose label starts with a key of `values`. */
export async function fillFields(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await scope.getByLabel(new RegExp(`^${label}`)).fill(value);
  }
}

export async function expectNoWcagViolations(page) {
  // Contrast is measured wrongly during a transition.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(animation => !(animation instanceof CSSTransition)),
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);
}
