import {z} from 'zod';
import {languageSchema} from './fields';
import {defineRoutes} from './route';

export const citySchema = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  areas: z.array(
    z.object({id: z.string(), name: z.string(), nameEn: z.string().nullable()}),
  ),
  termsVersion: z.int(),
  isSmsOffered: z.boolean(),
  welcomePoints: z.int(),
  minimumAppVersion: z.string(),
  contact: z.object({
    department: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    hours: z.string().nullable(),
  }),
  appStoreUrl: z.string().nullable(),
  playStoreUrl: z.string().nullable(),
});
export type City = z.infer<typeof citySchema>;

export const cityRoutes = defineRoutes({
  getCity: {
    method: 'GET',
    path: '/v1/city',
    summary:
      "The city's name, wards, contact details and current terms version",
    access: 'public',
    response: citySchema,
  },
  getLegalTexts: {
    method: 'GET',
    path: '/v1/city/legal',
    summary:
      'The terms and privacy policy; Japanese where the city has no translation',
    access: 'public',
    query: z.object({language: languageSchema.default('ja')}),
    response: z.object({
      termsVersion: z.int(),
      terms: z.string(),
      privacy: z.string(),
    }),
  },
});
