import {z} from 'zod';
import {defineRoutes} from './route';

export const SCHOOL_TYPES = ['elementary', 'special'] as const;
export type SchoolType = (typeof SCHOOL_TYPES)[number];

export const schoolSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameKana: z.string().nullable(),
  type: z.enum(SCHOOL_TYPES),
  ward: z.string().nullable(),
});
export type School = z.infer<typeof schoolSchema>;

export const schoolProgressSchema = z.object({
  id: z.string(),
  /** The school's share if the current fiscal year were settled on the donations made so far. */
  estimatedYen: z.int(),
  targetYen: z.int().nullable(),
});
export type SchoolProgress = z.infer<typeof schoolProgressSchema>;

export const schoolRoutes = defineRoutes({
  listSchools: {
    method: 'GET',
    path: '/v1/schools',
    summary:
      'Every school that accepts donations. The app searches the list locally',
    access: 'walker',
    response: z.object({schools: z.array(schoolSchema)}),
  },
  listSchoolProgress: {
    method: 'GET',
    path: '/v1/school-progress',
    summary: "Each active school's estimated share and target this fiscal year",
    access: 'walker',
    response: z.object({schools: z.array(schoolProgressSchema)}),
  },
});
