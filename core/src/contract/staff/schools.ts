import {z} from 'zod';
import {normalizeCode} from '../../rules/typedText';
import {createLineSchema} from '../fields';
import {SCHOOL_TYPES, schoolSchema} from '../schools';
import {contentRecordSchema, defineContentRoutes} from './content';
import {createOptionalSchema} from './fields';
import {createListQuerySchema} from './lists';

export const schoolInputSchema = z.object({
  name: createLineSchema(100),
  nameKana: createOptionalSchema(createLineSchema(200)),
  type: z.enum(SCHOOL_TYPES),
  code: createOptionalSchema(
    createLineSchema(40).overwrite(normalizeCode).min(1),
  ),
  ward: createOptionalSchema(createLineSchema(30)),
  address: createOptionalSchema(createLineSchema(200)),
  isActive: z.boolean(),
});

const schoolDetailSchema = contentRecordSchema.extend({
  ...schoolSchema.shape,
  code: z.string().nullable(),
  address: z.string().nullable(),
  isActive: z.boolean(),
});
export type SchoolDetail = z.infer<typeof schoolDetailSchema>;

export const staffSchoolRoutes = defineContentRoutes('schools', {
  input: schoolInputSchema,
  detail: schoolDetailSchema,
  summary: schoolDetailSchema,
  query: createListQuerySchema(
    ['name', 'type', 'ward', 'isActive'],
    'asc',
  ).extend({type: z.enum(SCHOOL_TYPES).optional()}),
});
