import {z} from 'zod';
import {defineRoutes} from '../route';
import {PUBLISHING_ROLES} from './roles';

export const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_IMAGE_BYTES = MAX_IMAGE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 64;

export const staffImageRoutes = defineRoutes({
  uploadImage: {
    method: 'POST',
    path: '/v1/staff/images',
    summary: `Store the request body, a JPEG, PNG, WebP or GIF file of up to ${MAX_IMAGE_MEGABYTES} MB, resized and without metadata`,
    access: PUBLISHING_ROLES,
    response: z.object({id: z.string()}),
  },
});
