import {hashPassword} from '../../server/src/modules/staff/passwordHash';

export const STAFF_PASSWORD = 'correct horse battery';

/** A signed-in staff member who can also sign in with `STAFF_PASSWORD`. */
export async function createStaffWithPassword(server, role = 'administrator') {
  const staff = await server.createStaff(role);
  await server.db
    .updateTable('staffMembers')
    .set({passwordHash: await hashPassword(STAFF_PASSWORD)})
    .where('id', '=', staff.id)
    .execute();
  return staff;
}

export function findPasswordLink(server, email) {
  return server.outbox.messages
    .find(message => message.to === email)
    .text.match(/http\S+/)[0];
}

export function findPasswordToken(server, email) {
  return findPasswordLink(server, email).split('token=')[1];
}

export function listAuditEvents(db) {
  return db.selectFrom('auditEvents').selectAll().orderBy('id').execute();
}
