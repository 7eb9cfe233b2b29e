import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, inject} from 'vitest';
import {createCheckpoint} from '../databaseCheckpoint';
import {suspendWalker} from '../drawRecords';
import {grantTickets} from '../givingRecords';
import {populateCity} from '../populatedCity/populateCity';
import {grantPoints} from '../records';
import {createStaffWithPassword} from '../staffRecords';
import {createTestServer} from '../testServer';
import {collectRoutes} from './collectRoutes';
import {buildPublishingRequests} from './publishingRequests';
import {serializeRequest} from './serializeRequest';
import {buildStaffRequests} from './staffRequests';
import {buildWalkerRequests} from './walkerRequests';

async function createBackofficeDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'michikusa-admin-'));
  afterAll(() => rm(directory, {recursive: true}));
  await mkdir(path.join(directory, 'assets'));
  for (const fileName of ['index.html', 'assets/main.js']) {
    await writeFile(path.join(directory, fileName), fileName);
  }
  return directory;
}

async function createCallers({server, walker}) {
  const otherWalker = await server.createWalker();
  await grantTickets(server, otherWalker, 1);
  await grantPoints(server, otherWalker.id, 1000);
  const suspendedWalker = await server.createWalker();
  await suspendWalker(server, suspendedWalker);
  return {
    nobody: server.anonymous,
    walker,
    otherWalker,
    suspendedWalker,
    accountWithoutProfile: await server.signIn(),
    administrator: await createStaffWithPassword(server, 'administrator'),
    editor: await createStaffWithPassword(server, 'editor'),
    helpDesk: await createStaffWithPassword(server, 'helpDesk'),
  };
}

/** One populated server for a whole test file, and its routes, each with a `validRequest` and a `caller` for whom it succeeds. */
export async function setUpRouteTests() {
  const settings = {backofficeDirectory: await createBackofficeDirectory()};
  const {server, routes} = await collectRoutes(() =>
    createTestServer(inject('templateDatabaseName'), {settings}),
  );
  afterAll(() => server.close());

  const city = await populateCity(server);
  const callers = await createCallers(city);
  const validRequests = {
    'GET /admin/assets/:fileName': {params: {fileName: 'main.js'}},
    ...(await buildWalkerRequests(city)),
    ...(await buildPublishingRequests(city)),
    ...(await buildStaffRequests(city, callers.administrator)),
  };

  return {
    city,
    callers,
    routes: routes.map(route => ({
      ...route,
      validRequest: validRequests[route.name] ?? {},
      caller: route.path.startsWith('/v1/staff/')
        ? callers.administrator
        : callers.walker,
    })),
    sendRequest: (route, caller = route.caller, request = route.validRequest) =>
      server.app.inject(serializeRequest(route, request, caller.headers)),
    ...(await createCheckpoint(server.context.pool)),
  };
}
