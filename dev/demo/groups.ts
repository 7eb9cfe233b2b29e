import {randomUUID} from 'node:crypto';
import {MAX_MEMBERSHIPS, type GroupKind} from '@michikusa/core/rules/groups';
import {getRelativeTime, type DemoContext} from './demoContext';
import {getStableRandom} from './random';

interface DemoGroup {
  name: string;
  joinCode: string;
  /** The share of all walkers who try to join. */
  popularity: number;
  /** The part that the first test login has in it. */
  loginRole?: 'owner' | 'member';
}

const DEMO_GROUPS: Record<GroupKind, DemoGroup[]> = {
  group: [
    {
      name: '朝のラジオ体操なかま',
      joinCode: 'RAD347',
      popularity: 0.03,
      loginRole: 'owner',
    },
    {
      name: '川べりさんぽの会',
      joinCode: 'KAWA77',
      popularity: 0.07,
      loginRole: 'member',
    },
    {name: '日曜パン屋めぐり', joinCode: 'PAN369', popularity: 0.04},
    {name: '通学路みまもり隊', joinCode: 'MAM443', popularity: 0.09},
    {name: '犬といっしょに', joinCode: 'WAN979', popularity: 0.05},
    {name: '坂道だいすきクラブ', joinCode: 'YAMA46', popularity: 0.03},
    {name: '図書館まで歩こう会', joinCode: 'HN6694', popularity: 0.04},
    {name: '夕焼け写真部', joinCode: 'CAM736', popularity: 0.03},
    {name: '俳句と吟行の会', joinCode: 'HAK737', popularity: 0.05},
    {name: 'ベビーカーでお出かけ', joinCode: 'AKA394', popularity: 0.03},
  ],
  company: [
    {name: 'しおかぜ造船', joinCode: 'FNE467', popularity: 0.1},
    {name: 'こもれび信用組合', joinCode: 'KMR934', popularity: 0.08},
    {name: 'つきみ堂製菓', joinCode: 'TKM673', popularity: 0.06},
    {name: 'かざぐるま交通', joinCode: 'KGR496', popularity: 0.07},
    {name: 'ひだまり介護センター', joinCode: 'HDM764', popularity: 0.05},
  ],
};

function buildGroups(kind: GroupKind, [loginId, ...otherIds]: string[]) {
  const choicesByWalker = otherIds.map((_id, index) =>
    DEMO_GROUPS[kind]
      .filter(
        group => getStableRandom(group.joinCode, index) < group.popularity,
      )
      .slice(0, MAX_MEMBERSHIPS[kind]),
  );
  return DEMO_GROUPS[kind].map(group => {
    const otherMemberIds = otherIds.filter((_id, index) =>
      choicesByWalker[index].includes(group),
    );
    const founderId = group.loginRole === 'owner' ? loginId : otherMemberIds[0];
    return {
      row: {
        id: randomUUID(),
        name: group.name,
        kind,
        joinCode: group.joinCode,
        ownerId: kind === 'group' ? founderId : null,
      },
      memberIds: group.loginRole
        ? [loginId, ...otherMemberIds]
        : otherMemberIds,
    };
  });
}

export async function loadGroups(context: DemoContext): Promise<void> {
  const {db, walkerIds} = context;
  const groups = [
    ...buildGroups('group', walkerIds),
    ...buildGroups('company', walkerIds),
  ];
  // The newest walkers registered yesterday morning.
  const joinedAt = getRelativeTime(context, -1, 12);
  await db
    .insertInto('groups')
    .values(groups.map(({row}) => ({...row, createdAt: joinedAt})))
    .execute();
  await db
    .insertInto('memberships')
    .values(
      groups.flatMap(({row, memberIds}) =>
        memberIds.map(walkerId => ({walkerId, groupId: row.id, joinedAt})),
      ),
    )
    .execute();
}
