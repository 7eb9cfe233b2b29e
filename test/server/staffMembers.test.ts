import {createRouteClient} from '@michikusa/core/contract/routeClient';
import {staffMemberRoutes} from '@michikusa/core/contract/staff/members';
import {staffPasswordRoutes} from '@michikusa/core/contract/staff/passwords';
import {staffSessionRoutes} from '@michikusa/core/contract/staff/session';
import {pino} from 'pino';
import {describe, expect, onTestFinished, vi} from 'vitest';
import {buildProgram} from '../../server/src/cli/buildProgram';
import {countOutcomes} from '../support/concurrency';
import {startTestServer, test} from '../support/serverTest';
import {
  createStaffWithPassword,
  findPasswordToken,
  STAFF_PASSWORD,
} from '../support/staffRecords';

const INVITATION = {
  email: 'editor@example.com',
  name: '編集担当',
  role: 'editor',
};

async function createAdministrator(server) {
  const administrator = await createStaffWithPassword(server);
  const members = createRouteClient(
    staffMemberRoutes,
    administrator.sendRequest,
  );
  const updateMember = ({id, name, role, isActive, version}, changes) =>
    members.update({
      params: {id},
      body: {name, role, isActive, version, ...changes},
    });
  return {administrator, members, updateMember};
}

function setPassword(server, token) {
  return server.anonymous.sendRequest(staffPasswordRoutes.setPassword, {
    body: {token, newPassword: STAFF_PASSWORD},
  });
}

describe('invitations', () => {
  test('the mailed link sets the first password', async ({server}) => {
    const {members} = await createAdministrator(server);
    const {id, hasPassword} = await members.create({body: INVITATION});
    expect(hasPassword).toBe(false);
    await setPassword(server, findPasswordToken(server, INVITATION.email));
    expect((await members.list({query: {q: '編集'}})).items).toEqual([
      {
        ...INVITATION,
        id,
        hasPassword: true,
        isActive: true,
        lastSignedInAt: null,
        version: 1,
      },
    ]);
  });

  test('sending it again cancels the first link', async ({server}) => {
    const {members} = await createAdministrator(server);
    const {id} = await members.create({body: INVITATION});
    const firstToken = findPasswordToken(server, INVITATION.email);
    await members.sendPasswordLink({params: {id}, body: {}});
    await expect(setPassword(server, firstToken)).rejects.toMatchObject({
      code: 'invalid_password_link',
    });
  });

  test('an address can be invited once', async ({server}) => {
    const {members} = await createAdministrator(server);
    await members.create({body: INVITATION});
    await expect(
      members.create({body: {...INVITATION, email: 'Editor@Example.com'}}),
    ).rejects.toMatchObject({code: 'staff_email_taken'});
  });

  test('a failed delivery adds no member', async () => {
    const server = await startTestServer({
      logger: pino({level: 'silent'}),
      mailer: {sendMail: () => Promise.reject(new Error('refused'))},
    });
    const {members} = await createAdministrator(server);
    await expect(members.create({body: INVITATION})).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect((await members.list()).total).toBe(1);
  });
});

describe('deactivation', () => {
  test('ends sessions for good', async ({server}) => {
    const {updateMember} = await createAdministrator(server);
    const editor = await server.createStaff('editor');
    await updateMember(await updateMember(editor, {isActive: false}), {
      isActive: true,
    });
    await expect(
      editor.sendRequest(staffSessionRoutes.getSession),
    ).rejects.toMatchObject({code: 'unauthenticated'});
  });

  test('cancels a pending invitation', async ({server}) => {
    const {members, updateMember} = await createAdministrator(server);
    await updateMember(await members.create({body: INVITATION}), {
      isActive: false,
    });
    await expect(
      setPassword(server, findPasswordToken(server, INVITATION.email)),
    ).rejects.toMatchObject({code: 'invalid_password_link'});
  });
});

describe('the last administrator', () => {
  test('cannot leave while the successor is only invited', async ({server}) => {
    const {administrator, members, updateMember} =
      await createAdministrator(server);
    await members.create({body: {...INVITATION, role: 'administrator'}});
    expect(
      await countOutcomes(
        [{isActive: false}, {role: 'editor'}].map(changes =>
          updateMember(administrator, changes),
        ),
      ),
    ).toEqual({last_administrator: 2});
  });

  test('remains when two step down at once', async ({server}) => {
    const clients = [
      await createAdministrator(server),
      await createAdministrator(server),
    ];
    const updates = clients.map(({administrator, updateMember}) =>
      updateMember(administrator, {role: 'editor'}),
    );
    expect(await countOutcomes(updates)).toEqual({
      ok: 1,
      last_administrator: 1,
    });
  });
});

describe('create-admin', () => {
  async function runCreateAdmin(server, ...args) {
    const log = vi.spyOn(console, 'log').mockReturnValue();
    onTestFinished(() => log.mockRestore());
    await buildProgram(action => action(server.context)).parseAsync(
      ['create-admin', ...args],
      {from: 'user'},
    );
    return log.mock.lastCall[0];
  }

  test('prints a link that sets the password', async ({server}) => {
    const output = await runCreateAdmin(
      server,
      '--email',
      'Admin@Example.com',
      '--public-url',
      'https://walk.example.com',
    );
    await setPassword(
      server,
      output.split('https://walk.example.com/admin/#/set-password?token=')[1],
    );
    expect(
      await server.db.selectFrom('staffMembers').selectAll().execute(),
    ).toMatchObject([
      {
        email: 'admin@example.com',
        role: 'administrator',
        passwordHash: expect.stringMatching(/^scrypt/),
      },
    ]);
  });

  test('changes an existing member only with --recover', async ({server}) => {
    const editor = await server.createStaff('editor');
    await expect(
      runCreateAdmin(server, '--email', editor.email),
    ).rejects.toThrow('--recover');
    await runCreateAdmin(server, '--email', editor.email, '--recover');
    expect(
      await editor.sendRequest(staffSessionRoutes.getSession),
    ).toMatchObject({role: 'administrator', name: editor.name});
  });

  test('names an invalid option', async ({server}) => {
    await expect(runCreateAdmin(server, '--email', 'admin')).rejects.toThrow(
      'Invalid email address',
    );
  });
});
