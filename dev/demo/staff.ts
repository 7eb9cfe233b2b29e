import {hashPassword} from '../../server/src/modules/staff/passwordHash';
import {getRelativeTime, type DemoContext} from './demoContext';
import {STAFF_LOGINS} from './staffLogins';

const NAMES_BY_ROLE = {
  administrator: '管理者',
  editor: '編集担当',
  helpDesk: '窓口担当',
};

export async function loadStaff(context: DemoContext): Promise<void> {
  const members = await Promise.all(
    STAFF_LOGINS.map(async ({email, password, role}) => ({
      email,
      role,
      name: NAMES_BY_ROLE[role],
      passwordHash: await hashPassword(password),
      createdAt: getRelativeTime(context, -400),
    })),
  );
  await context.db.insertInto('staffMembers').values(members).execute();
}
