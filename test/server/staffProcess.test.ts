import {rm} from 'node:fs/promises';
import {systemClock} from '@michikusa/core/clock';
import {auditLogRoutes} from '@michikusa/core/contract/staff/auditLog';
import {importRoutes} from '@michikusa/core/contract/staff/imports';
import {staffSchoolRoutes} from '@michikusa/core/contract/staff/schools';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {lockRows} from '../support/concurrency';
import {
  buildProductionServer,
  SECRET_KEY,
  startServerProcess,
} from '../support/productionServer';
import {insertRow} from '../support/records';
import {startTestServer} from '../support/serverTest';
import {startSmtpServer} from '../support/smtpServer';

let build;

beforeAll(async () => {
  build = await buildProductionServer();
});
afterAll(() => rm(build.directory, {recursive: true}));

/** Starts the built server and its staff process on a city with one administrator. */
async function startProcesses() {
  const server = await startTestServer({
    clock: systemClock,
    settings: {secretKey: SECRET_KEY},
  });
  const {headers} = await server.createStaff();
  const smtpServer = await startSmtpServer();
  const mainProcess = await startServerProcess(
    build.directory,
    server.databaseUrl,
    smtpServer.port,
  );

  function sendStaffRequest({method, path}, body = undefined) {
    return fetch(mainProcess.url + path, {method, headers, body});
  }

  async function signalStaffProcess(signal) {
    const [, processId] = await mainProcess.waitForOutput(
      /"pid":(\d+).*Staff process listening/,
    );
    process.kill(Number(processId), signal);
  }

  /** Starts a staff request that waits for a row lock. */
  async function startBlockedRequest() {
    const notice = await insertRow(server.db, 'notices', {
      title: '工事',
      body: '通行止めです。',
    });
    const lock = await lockRows(server.databaseUrl, 'notices');
    const pendingResponse = sendStaffRequest({
      method: 'DELETE',
      path: `/v1/staff/notices/${notice.id}?version=1`,
    });
    await lock.waitForBlockedQuery();
    return {pendingResponse, releaseLock: lock.release};
  }

  return {
    ...mainProcess,
    createWalker: server.createWalker,
    sendStaffRequest,
    signalStaffProcess,
    startBlockedRequest,
  };
}

test('walkers are served while the staff process is unresponsive', async () => {
  const server = await startProcesses();
  const {headers} = await server.createWalker();

  await server.signalStaffProcess('SIGSTOP');
  const staffResponse = server.sendStaffRequest(staffSchoolRoutes.list);
  const firstResponse = await Promise.race([
    staffResponse,
    fetch(`${server.url}/v1/points`, {headers}),
  ]).finally(() => server.signalStaffProcess('SIGCONT'));

  expect(await firstResponse.json()).toMatchObject({balance: 0});
  expect((await staffResponse).status).toBe(200);
});

test('an upload is read by the bundled import parser', async () => {
  const {sendStaffRequest} = await startProcesses();
  const response = await sendStaffRequest(
    {
      method: 'POST',
      path: `${importRoutes.previewSchools.path}?fileName=schools.csv`,
    },
    '学校名,区\n桜台小学校,北区\n',
  );
  expect(await response.json()).toMatchObject({
    rows: [{record: {name: '桜台小学校'}}],
  });
});

test('a forwarded request is logged once', async () => {
  const server = await startProcesses();
  await (await server.sendStaffRequest(auditLogRoutes.exportCsv)).text();
  server.child.kill('SIGTERM');
  const {output} = await server.result;
  expect(output.match(/Request completed/g)).toHaveLength(1);
});

test("the metrics include the staff process's connections", async () => {
  const server = await startProcesses();
  await server.sendStaffRequest(staffSchoolRoutes.list);
  const [, metricsUrl] = await server.waitForOutput(
    /Metrics listening at ([^"]+)/,
  );
  expect(await (await fetch(`${metricsUrl}/metrics`)).text()).toContain(
    'michikusa_database_connections{pool="staff",state="waiting"} 0',
  );
});

test('a request in progress is answered with 503 when the staff process dies', async () => {
  const server = await startProcesses();
  const {pendingResponse} = await server.startBlockedRequest();
  await server.signalStaffProcess('SIGKILL');
  expect(await (await pendingResponse).json()).toMatchObject({
    code: 'unavailable',
  });
});

test('a staff process that died is replaced', async () => {
  const server = await startProcesses();
  await server.signalStaffProcess('SIGKILL');
  await server.waitForOutput(/Staff process failed/);
  const response = await server.sendStaffRequest(staffSchoolRoutes.list);
  expect(response.status).toBe(200);
});

test('SIGTERM lets a staff request in progress finish before the server exits', async () => {
  const server = await startProcesses();
  const {pendingResponse, releaseLock} = await server.startBlockedRequest();

  server.child.kill('SIGTERM');
  await server.waitForOutput(/Shutting down/);
  await releaseLock();

  expect((await pendingResponse).status).toBe(200);
  expect(await server.result).toMatchObject({exitCode: 0});
});
