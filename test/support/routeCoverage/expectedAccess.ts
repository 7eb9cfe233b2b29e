// Written independently of the contract's `access` fields. A name without a method
// stands for every method of that path and of the paths below it.

const PUBLIC_ROUTES = [
  'GET /healthz',
  'GET /readyz',
  'GET /terms',
  'GET /privacy',
  'GET /pages.css',
  'GET /account-deletion',
  'POST /account-deletion',
  'POST /account-deletion/confirm',
  'GET /admin',
  'GET /admin/',
  'GET /admin/assets/:fileName',
  'GET /v1/openapi.json',
  'GET /v1/city',
  'GET /v1/city/legal',
  'GET /v1/images/:id',
  'GET /v1/draws/:id',
  'GET /v1/draws/:id/record',
  'GET /v1/export',
  'POST /v1/sign-in/code',
  'POST /v1/sign-in',
  'POST /v1/transfer',
  'POST /v1/staff/sign-in/code',
  'POST /v1/staff/sign-in',
  'POST /v1/staff/password-reset',
  'POST /v1/staff/password',
];

const EVERY_ACCOUNT_ROUTES = [
  'GET /v1/me',
  'DELETE /v1/me',
  'POST /v1/me/export-links',
  'DELETE /v1/session',
];

/** Their valid requests name a run, a group or a prize of `walker`. */
const OWNER_ROUTES = [
  '/v1/course-runs',
  'GET /v1/groups/:id',
  'PATCH /v1/groups/:id',
  'POST /v1/groups/:id/join-code',
  'DELETE /v1/groups/:id/members/:membershipId',
  'GET /v1/draws/:id/result',
  'PUT /v1/draws/:id/claim',
];

const EVERY_ROLE_ROUTES = [
  '/v1/staff/session',
  'PUT /v1/staff/password',
  'GET /v1/staff/map-settings',
  'GET /v1/staff/reconciliation',
  'GET /v1/staff/reports',
  'GET /v1/staff/reports/:name/csv',
  'GET /v1/staff/draws',
  'GET /v1/staff/draws/:id',
  'GET /v1/staff/entrants',
];

const EDITOR_ROUTES = [
  '/v1/staff/companies',
  '/v1/staff/courses',
  '/v1/staff/events',
  '/v1/staff/images',
  '/v1/staff/imports',
  '/v1/staff/notices',
  '/v1/staff/rewards',
  '/v1/staff/school-choices',
  '/v1/staff/school-reports',
  '/v1/staff/schools',
  '/v1/staff/survey-results',
  '/v1/staff/surveys',
  '/v1/staff/virtual-courses',
  'POST /v1/staff/reports/computation',
];

const HELP_DESK_ROUTES = [
  '/v1/staff/prizes',
  '/v1/staff/recoveries',
  '/v1/staff/reported-names',
  '/v1/staff/review-flags',
  '/v1/staff/walkers',
];

const WALKERS = ['walker', 'otherWalker'];
const ACCOUNTS = [...WALKERS, 'suspendedWalker', 'accountWithoutProfile'];
const STAFF = ['administrator', 'editor', 'helpDesk'];

/** The first matching rule applies. */
const ACCESS_RULES = [
  {names: PUBLIC_ROUTES, callers: ['nobody', ...ACCOUNTS, ...STAFF]},
  {names: EVERY_ROLE_ROUTES, callers: STAFF},
  {names: EDITOR_ROUTES, callers: ['administrator', 'editor']},
  {names: HELP_DESK_ROUTES, callers: ['administrator', 'helpDesk']},
  {names: ['/v1/staff'], callers: ['administrator']},
  {names: EVERY_ACCOUNT_ROUTES, callers: ACCOUNTS},
  {names: ['PUT /v1/me'], callers: [...WALKERS, 'accountWithoutProfile']},
  {names: OWNER_ROUTES, callers: ['walker']},
  {names: ['/v1'], callers: WALKERS},
];

export const LISTED_ROUTE_NAMES = ACCESS_RULES.flatMap(rule => rule.names);

export function matchesRoute(name, route) {
  return name === route.name || `${route.path}/`.startsWith(`${name}/`);
}

export function getExpectedCallers(route) {
  return ACCESS_RULES.find(({names}) =>
    names.some(name => matchesRoute(name, route)),
  )?.callers;
}
