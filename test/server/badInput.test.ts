import {expect, test} from 'vitest';
import {listBadRequests} from '../support/routeCoverage/badRequests';
import {setUpRouteTests} from '../support/routeCoverage/setUpRouteTests';

// A refused attempt has to be counted.
const ATTEMPT_COUNTER_TABLES = ['rate_limits', 'sign_in_codes'];

const {routes, sendRequest, revertChanges} = await setUpRouteTests();

test('the change log records what an accepted request writes', async () => {
  await sendRequest(routes.find(({name}) => name === 'POST /v1/donations'));
  expect(await revertChanges()).toContain('ledger_entries');
});

test.for(routes.map(route => [route.name, route]))(
  '%s never fails on bad input, and changes nothing when it refuses',
  async ([, route]) => {
    const failures = [];
    for (const request of listBadRequests(route)) {
      const {statusCode} = await sendRequest(route, route.caller, request);
      const changedTables = (await revertChanges()).filter(
        table => !ATTEMPT_COUNTER_TABLES.includes(table),
      );
      if (
        statusCode >= 500 ||
        (statusCode >= 400 && changedTables.length > 0)
      ) {
        failures.push(
          `${request.description}: status ${statusCode}, changed [${changedTables}]`,
        );
      }
    }
    expect(failures).toEqual([]);
  },
);
