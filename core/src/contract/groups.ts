import {z} from 'zod';
import {GROUP_KINDS, MAX_GROUP_NAME_LENGTH} from '../rules/groups';
import {compactText} from '../rules/typedText';
import {
  createLineSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
} from './fields';
import {
  ownEntrySchema,
  periodQuerySchema,
  rankedPeriodSchema,
} from './rankings';
import {defineRoutes} from './route';

/** Leaves room for the spaces and hyphens that people type into a code. */
const MAX_TYPED_CODE_LENGTH = 40;

export const groupNameSchema = z.object({
  name: createLineSchema(MAX_GROUP_NAME_LENGTH).refine(
    name => compactText(name) !== '',
    'A visible character is required',
  ),
});

export const newGroupSchema = groupNameSchema.extend({
  /** Generated on the phone and reused on every retry. */
  id: idSchema,
});
export type NewGroup = z.infer<typeof newGroupSchema>;

const joinCodeSchema = z.object({
  code: createLineSchema(MAX_TYPED_CODE_LENGTH),
});

export const groupSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(GROUP_KINDS),
  memberCount: z.int(),
});
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export const groupPreviewSchema = groupSummarySchema.extend({
  isMember: z.boolean(),
});
export type GroupPreview = z.infer<typeof groupPreviewSchema>;

export const groupMemberSchema = ownEntrySchema
  .omit({groupTotals: true})
  .extend({
    membershipId: z.string(),
    isOwner: z.boolean(),
    /** Null for a member who has no steps, or who joined after the last hourly run. */
    rank: z.int().nullable(),
  });
export type GroupMember = z.infer<typeof groupMemberSchema>;

export const groupDetailSchema = groupSummarySchema.extend({
  ...rankedPeriodSchema.shape,
  joinCode: z.string(),
  isOwner: z.boolean(),
  /** The group's own place among groups, or the company's among companies. */
  standing: z
    .object({
      rank: z.int(),
      rankedCount: z.int(),
      averageSteps: z.int(),
      totalSteps: z.int(),
      walkerCount: z.int(),
    })
    .nullable(),
  /** Every member of a group; a company's top 100 and the walker. */
  members: z.array(groupMemberSchema),
});
export type GroupDetail = z.infer<typeof groupDetailSchema>;

export const groupRoutes = defineRoutes({
  listGroups: {
    method: 'GET',
    path: '/v1/groups',
    summary: "The walker's groups and company",
    access: 'walker',
    response: z.object({groups: z.array(groupSummarySchema)}),
  },
  createGroup: {
    method: 'POST',
    path: '/v1/groups',
    summary:
      'Create a group and own it. Repeating an `id` has no further effect',
    access: 'walker',
    body: newGroupSchema,
    response: groupSummarySchema,
  },
  previewGroup: {
    method: 'POST',
    path: '/v1/groups/preview',
    summary: 'The group or company that a join code belongs to',
    access: 'walker',
    body: joinCodeSchema,
    response: groupPreviewSchema,
  },
  joinGroup: {
    method: 'POST',
    path: '/v1/groups/join',
    summary: 'Join a group or company by its code',
    access: 'walker',
    body: joinCodeSchema,
    response: groupSummarySchema,
  },
  getGroup: {
    method: 'GET',
    path: '/v1/groups/:id',
    summary: "A group or company with its members' ranking, for members only",
    access: 'walker',
    params: idParamsSchema,
    query: periodQuerySchema,
    response: groupDetailSchema,
  },
  leaveGroup: {
    method: 'DELETE',
    path: '/v1/groups/:id/membership',
    summary:
      'Leave. Ownership passes to the earliest member, and an empty group is deleted',
    access: 'walker',
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  renameGroup: {
    method: 'PATCH',
    path: '/v1/groups/:id',
    summary: 'Rename a group, as its owner',
    access: 'walker',
    params: idParamsSchema,
    body: groupNameSchema,
    response: emptyResponseSchema,
  },
  renewJoinCode: {
    method: 'POST',
    path: '/v1/groups/:id/join-code',
    summary: "Replace a group's join code, as its owner",
    access: 'walker',
    params: idParamsSchema,
    response: z.object({joinCode: z.string()}),
  },
  removeMember: {
    method: 'DELETE',
    path: '/v1/groups/:id/members/:membershipId',
    summary: 'Remove another member from a group, as its owner',
    access: 'walker',
    params: idParamsSchema.extend({membershipId: idSchema}),
    response: emptyResponseSchema,
  },
});
