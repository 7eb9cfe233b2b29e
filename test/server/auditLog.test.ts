import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {auditLogRoutes} from '@michikusa/core/contract/staff/auditLog';
import Papa from 'papaparse';
import {expect} from 'vitest';
import {recordAuditEvent} from '../../server/src/modules/auditLog/recordAuditEvent';
import {test} from '../support/serverTest';

async function createAuditLog(server) {
  const administrator = await server.createStaff();
  const editor = await server.createStaff('editor');
  const events = [
    [editor.id, 'notices.create', '髙橋', '2026-10-01T23:59:59+09:00'],
    [editor.id, 'notices.delete', '=1+1', '2026-10-02T00:00:00+09:00'],
    [null, 'staff.createAdministrator', 'a,"b"', '2026-10-03T00:00:00+09:00'],
  ];
  for (const [staffId, action, targetLabel, time] of events) {
    await recordAuditEvent(
      server.db,
      {staffId, action, targetLabel},
      new Date(time),
    );
  }
  const api = createRouteClient(auditLogRoutes, administrator.sendRequest);
  const listLabels = async query =>
    (await api.list({query})).items.map(event => event.targetLabel);
  return {api, listLabels};
}

test('events are listed newest first', async ({server}) => {
  const {listLabels} = await createAuditLog(server);
  expect(await listLabels({})).toEqual(['a,"b"', '=1+1', '髙橋']);
});

test('search matches the staff member and the target', async ({server}) => {
  const {listLabels} = await createAuditLog(server);
  expect(await listLabels({q: 'editor 髙橋'})).toEqual(['髙橋']);
});

test('the action filter offers the actions that occur', async ({server}) => {
  const {api, listLabels} = await createAuditLog(server);
  const {actions} = await api.listActions();
  expect(actions).toEqual([
    'notices.create',
    'notices.delete',
    'staff.createAdministrator',
  ]);
  expect(await listLabels({action: actions[1]})).toEqual(['=1+1']);
});

test('the date filter uses days in Japan', async ({server}) => {
  const {listLabels} = await createAuditLog(server);
  expect(
    await listLabels({firstDate: '2026-10-02', lastDate: '2026-10-02'}),
  ).toEqual(['=1+1']);
});

test('the export has a byte order mark, CRLF and no formulas', async ({
  server,
}) => {
  const {api} = await createAuditLog(server);
  const response = await api.exportCsv({query: {lastDate: '2026-10-03'}});
  expect([...response.rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const {data} = Papa.parse(response.body, {
    header: true,
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(data.map(row => row.対象)).toEqual(['髙橋', '\t=1+1', 'a,"b"']);
});
