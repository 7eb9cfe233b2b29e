import {z} from 'zod';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  MAX_AMOUNT,
} from '../fields';
import {defineRoutes} from '../route';
import {createPointsSchema} from './content';
import {
  createOptionalSchema,
  describeRule,
  hasUniqueIds,
  hasUniqueValues,
} from './fields';
import {ADMINISTRATOR_ROLES} from './roles';
import {emailSchema} from './session';

const MAX_AREAS = 100;
/** The `version` of the first set-up. */
export const UNSAVED_VERSION = 0;

const legalTextSchema = createParagraphSchema(50_000);
const storeUrlSchema = z.url({protocol: /^https$/, normalize: true}).max(500);

const areaInputSchema = z.object({
  id: idSchema.nullable(),
  name: createLineSchema(30),
  nameEn: createOptionalSchema(createLineSchema(60)),
});
export type AreaInput = z.infer<typeof areaInputSchema>;

export const citySettingsSchema = z.object({
  name: createLineSchema(30),
  nameEn: createOptionalSchema(createLineSchema(60)),
  areas: z
    .array(areaInputSchema)
    .min(1)
    .max(MAX_AREAS)
    .refine(hasUniqueIds)
    .refine(
      areas => hasUniqueValues(areas.map(area => area.name)),
      describeRule('duplicateNames'),
    ),
  contactDepartment: createLineSchema(100),
  contactPhone: createOptionalSchema(createLineSchema(30).normalize('NFKC')),
  contactEmail: createOptionalSchema(emailSchema),
  contactHours: createOptionalSchema(createLineSchema(100)),
  terms: legalTextSchema,
  privacy: legalTextSchema,
  termsEn: createOptionalSchema(legalTextSchema),
  privacyEn: createOptionalSchema(legalTextSchema),
  appStoreUrl: createOptionalSchema(storeUrlSchema),
  playStoreUrl: createOptionalSchema(storeUrlSchema),
  welcomePoints: createPointsSchema(0),
  minimumAppVersion: createLineSchema(20)
    .normalize('NFKC')
    .refine(
      version => /^\d+\.\d+\.\d+$/.test(version),
      describeRule('appVersion'),
    ),
  version: z.int().min(UNSAVED_VERSION).max(MAX_AMOUNT),
});
export type CitySettingsInput = z.infer<typeof citySettingsSchema>;

const storedSettingsSchema = citySettingsSchema.extend({termsVersion: z.int()});

export const citySettingsRoutes = defineRoutes({
  getSettings: {
    method: 'GET',
    path: '/v1/staff/city-settings',
    summary: "The city's settings, wards and current legal texts",
    access: ADMINISTRATOR_ROLES,
    response: storedSettingsSchema,
  },
  saveSettings: {
    method: 'PUT',
    path: '/v1/staff/city-settings',
    summary:
      'Save the settings. A change to a legal text starts a new terms version',
    access: ADMINISTRATOR_ROLES,
    body: citySettingsSchema,
    response: storedSettingsSchema,
  },
});
