import {z} from 'zod';
import {createLineSchema} from '../fields';
import {defineRoutes} from '../route';
import {contentRecordSchema, defineContentRoutes} from './content';
import {versionFieldSchema} from './fields';
import {createListQuerySchema} from './lists';

export const companyInputSchema = z.object({name: createLineSchema(50)});

const companyDetailSchema = contentRecordSchema.extend({
  name: z.string(),
  joinCode: z.string(),
});
export type CompanyDetail = z.infer<typeof companyDetailSchema>;

const contentRoutes = defineContentRoutes('companies', {
  input: companyInputSchema,
  detail: companyDetailSchema,
  summary: companyDetailSchema,
  query: createListQuerySchema(['name', 'usageCount'], 'asc'),
});

export const staffCompanyRoutes = defineRoutes({
  ...contentRoutes,
  renewJoinCode: {
    ...contentRoutes.get,
    method: 'POST',
    path: '/v1/staff/companies/:id/join-code',
    summary: "Replace a company's join code. Its members stay",
    body: versionFieldSchema,
  },
});
