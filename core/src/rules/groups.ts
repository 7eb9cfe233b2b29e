export const GROUP_KINDS = ['group', 'company'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

export const JOIN_CODE_LENGTH = 6;
export const MAX_GROUP_NAME_LENGTH = 30;

export const MAX_MEMBERSHIPS: Record<GroupKind, number> = {
  group: 5,
  company: 1,
};

/** Lets a group's page list every member, so that the owner can reach each one. Companies have no limit. */
export const MAX_GROUP_MEMBERS = 500;
