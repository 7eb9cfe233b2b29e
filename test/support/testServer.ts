import {randomUUID} from 'node:crypto';
import {CSRF_HEADER} from '@michikusa/core/contract/staff/session';
import {pino} from 'pino';
import {createScratchDatabase} from '../../dev/database/databases';
import {createOutbox, findSignInCode} from '../../dev/server/outbox';
import {buildServer} from '../../server/src/buildServer';
import {createDatabase, createPool} from '../../server/src/db/database';
import {
  createStaffSession,
  STAFF_SESSION_COOKIE,
} from '../../server/src/modules/staff/sessions';
import {createManualClock} from '../fakes/manualClock';
import {createInjectClient} from './injectClient';
import {buildProfileInput, insertCity, insertRow} from './records';

export async function insertSignedInStaff(context, role) {
  const staff = await insertRow(context.db, 'staffMembers', {
    email: `${randomUUID()}@example.com`,
    name: role,
    role,
    createdAt: context.clock.now(),
  });
  const {token, csrfToken} = await createStaffSession(context, staff.id);
  const headers = {
    cookie: `${STAFF_SESSION_COOKIE}=${token}`,
    [CSRF_HEADER]: csrfToken,
  };
  return {...staff, token, headers};
}

/** The real server on a clone of the template database, with a manual clock and an outbox. */
export async function createTestServer(
  templateDatabaseName,
  {hasCity = true, settings = {}, poolConfig = {}, ...contextOverrides} = {},
) {
  const database = await createScratchDatabase('test', templateDatabaseName);
  const logger = pino({level: 'error'});
  // The session's zone is neither Japan's nor the process's, to expose SQL that depends on it.
  const pool = createPool(database.url, logger, {
    options: '-c timezone=America/New_York',
    ...poolConfig,
  });
  const db = createDatabase(pool);
  const outbox = createOutbox();
  const context = {
    db,
    pool,
    logger,
    clock: createManualClock(),
    mailer: outbox,
    smsSender: outbox,
    settings: {
      secretKey: 'test-secret-key',
      publicUrl: 'http://localhost',
      // The flood limit counts in real time, and tests replay months in seconds.
      maxRequestsPerMinute: 1_000_000,
      ...settings,
    },
    ...contextOverrides,
  };
  const app = await buildServer(context);
  const areas = hasCity ? await insertCity(db) : [];
  const anonymous = createInjectClient(app);

  /** An account without a profile, unless `contact` already has one. */
  async function signIn(contact = `${randomUUID()}@example.com`) {
    await anonymous.api.signIn.requestCode({body: {contact}});
    const code = findSignInCode(outbox.messages, contact);
    const {token, walkerId} = await anonymous.api.signIn.createSession({
      body: {contact, code},
    });
    return {
      id: walkerId,
      contact,
      token,
      ...createInjectClient(app, {authorization: `Bearer ${token}`}),
    };
  }

  async function createWalker({contact = undefined, ...profileOverrides} = {}) {
    const walker = await signIn(contact);
    await walker.api.profile.saveProfile({
      body: buildProfileInput(areas[0].id, profileOverrides),
    });
    return walker;
  }

  async function createStaff(role = 'administrator') {
    const staff = await insertSignedInStaff(context, role);
    return {...staff, ...createInjectClient(app, staff.headers)};
  }

  async function close() {
    await app.close();
    await pool.end();
    await database.drop();
  }

  return {
    app,
    context,
    db,
    clock: context.clock,
    databaseUrl: database.url,
    outbox,
    areas,
    anonymous,
    signIn,
    createWalker,
    createStaff,
    close,
  };
}
