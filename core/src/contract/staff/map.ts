import {z} from 'zod';
import {coordinateSchema} from '../fields';
import {defineRoutes, STAFF_ROLES} from '../route';

const mapSettingsSchema = z.object({
  tileUrl: z.string().nullable(),
  tileAttribution: z.string().nullable(),
  /** A position taken from the city's existing content, where an empty map opens. */
  center: coordinateSchema.nullable(),
});
export type MapSettings = z.infer<typeof mapSettingsSchema>;

export const staffMapRoutes = defineRoutes({
  getMapSettings: {
    method: 'GET',
    path: '/v1/staff/map-settings',
    summary: "The tile source and initial position of the back office's maps",
    access: STAFF_ROLES,
    response: mapSettingsSchema,
  },
});
