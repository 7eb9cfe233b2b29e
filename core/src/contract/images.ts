import {idParamsSchema} from './fields';
import {defineRoutes} from './route';
import {buildPath} from './routeClient';

export const imageRoutes = defineRoutes({
  getImage: {
    method: 'GET',
    path: '/v1/images/:id',
    summary: 'An image uploaded by staff',
    access: 'public',
    params: idParamsSchema,
  },
});

/** The image's URL, relative to the server's origin. */
export function getImageUrl(imageId: string | null): string | null {
  return imageId && buildPath(imageRoutes.getImage, {id: imageId});
}
