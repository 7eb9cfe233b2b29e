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

export const schoolRoutes = defineRoutes({
  listSchools: {
    method: 'GET',
    path: '/v1/schools',
    summary:
      'Every school that accepts donations. The app searches the list locally',
    access: 'walker',
    response: z.object({schools: z.array(schoolSchema)}),
  },
});
