import {walkerContract} from '@michikusa/core/contract/walkerContract';
import {expect, test} from 'vitest';
import {REPLIES_BY_DOMAIN} from '../fakes/api/replies';

const ROUTES = Object.entries(walkerContract).flatMap(([domain, routes]) =>
  Object.entries(routes).map(([method, route]) => ({
    routeName: `${domain}.${method}`,
    route,
    reply: REPLIES_BY_DOMAIN[domain]?.[method],
  })),
);

test.for(ROUTES.filter(({reply}) => typeof reply === 'object'))(
  'the fixed reply to $routeName parses under the contract',
  ({route, reply}) => {
    expect(route.response.safeParse(reply).error).toBeUndefined();
  },
);

test('every route that reads JSON has a fake reply', () => {
  const missingRoutes = ROUTES.filter(
    ({route, reply}) => route.method === 'GET' && route.response && !reply,
  );
  expect(missingRoutes.map(({routeName}) => routeName)).toEqual([]);
});
