import {afterEach, expect, test} from 'vitest';
import {findRowsContaining} from '../support/catalog';
import {PRIVATE_TEXTS} from '../support/populatedCity/personalData';
import {
  getExpectedCallers,
  LISTED_ROUTE_NAMES,
  matchesRoute,
} from '../support/routeCoverage/expectedAccess';
import {setUpRouteTests} from '../support/routeCoverage/setUpRouteTests';

const REFUSAL_STATUSES = [401, 403, 404];

const {city, callers, routes, sendRequest, revertChanges} =
  await setUpRouteTests();
const {pool} = city.server.context;

afterEach(() => revertChanges());

function listPrivateRoutes(callerName) {
  return routes.filter(route => {
    const callerNames = getExpectedCallers(route) ?? [];
    return callerNames.includes(callerName) && !callerNames.includes('nobody');
  });
}

/** Calls each of `calledRoutes` on the same data, and returns the names of those for which `isMatch` holds afterwards. */
async function findRouteNames(calledRoutes, caller, isMatch) {
  const names = [];
  for (const route of calledRoutes) {
    if (await isMatch(await sendRequest(route, caller))) {
      names.push(route.name);
    }
    await revertChanges();
  }
  return names;
}

test('every name in the access lists matches a route', () => {
  expect(
    LISTED_ROUTE_NAMES.filter(
      name => !routes.some(route => matchesRoute(name, route)),
    ),
  ).toEqual([]);
});

test.for(routes.map(route => [route.name, route]))(
  '%s serves its listed callers, and refuses the others without effect',
  async ([, route]) => {
    const expectedCallers = getExpectedCallers(route);
    expect(expectedCallers, 'rule in expectedAccess.ts').toBeDefined();
    for (const [callerName, caller] of Object.entries(callers)) {
      const {statusCode, body} = await sendRequest(route, caller);
      const changedTables = await revertChanges();
      const label = `${callerName} got ${body.slice(0, 200)}`;
      if (expectedCallers.includes(callerName)) {
        expect(statusCode, label).toBeLessThan(400);
      } else {
        expect(statusCode, label).toBeOneOf(REFUSAL_STATUSES);
        expect(changedTables, label).toEqual([]);
      }
    }
  },
);

test('no staff route accepts a change without the CSRF token', async () => {
  const changingRoutes = listPrivateRoutes('administrator').filter(
    ({method}) => method !== 'GET',
  );
  const caller = {headers: {cookie: callers.administrator.headers.cookie}};
  expect(
    await findRouteNames(
      changingRoutes,
      caller,
      ({statusCode}) => statusCode !== 403,
    ),
  ).toEqual([]);
});

test('no staff route returns a weight', async () => {
  const staffRoutes = listPrivateRoutes('administrator');
  const hasWeight = ({body}) => /weight|"bmi"|"kcal"|体重/i.test(body);
  expect(
    await findRouteNames(staffRoutes, callers.administrator, hasWeight),
  ).toEqual([]);
});

test("no route shows a walker's private texts to another walker", async () => {
  const hasPrivateText = ({body}) =>
    Object.values(PRIVATE_TEXTS).some(text => body.includes(text));
  expect(
    await findRouteNames(
      listPrivateRoutes('walker'),
      callers.otherWalker,
      hasPrivateText,
    ),
  ).toEqual([]);
});

test("no route lets another walker change a walker's rows", async () => {
  const readWalkerRows = async () =>
    JSON.stringify(await findRowsContaining(pool, [city.walker.id]));
  const expectedRows = await readWalkerRows();
  const hasChangedRows = async () => (await readWalkerRows()) !== expectedRows;
  expect(
    await findRouteNames(
      listPrivateRoutes('walker'),
      callers.otherWalker,
      hasChangedRows,
    ),
  ).toEqual([]);
});

test.for(['POST /v1/donations', 'POST /v1/entries', 'POST /v1/groups'])(
  "%s refuses the id of another walker's request",
  async routeName => {
    const route = routes.find(({name}) => name === routeName);
    await sendRequest(route, callers.walker);
    const response = await sendRequest(route, callers.otherWalker);
    expect(response.json()).toMatchObject({code: 'request_id_reused'});
  },
);
