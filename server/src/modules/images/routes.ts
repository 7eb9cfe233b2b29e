import {imageRoutes} from '@michikusa/core/contract/images';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {requireFound} from '../../http/requireFound';
import {registerImageUploadRoutes} from './uploadRoutes';

export function registerImageRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerImageUploadRoutes(app, context);

  addRoute(app, imageRoutes.getImage, async ({params, reply}) => {
    const row = await context.db
      .selectFrom('images')
      .select(['contentType', 'content'])
      .where('id', '=', params.id)
      .executeTakeFirst();
    const image = requireFound(row, `Image ${params.id}`);
    reply
      .type(image.contentType)
      .header('cache-control', 'public, max-age=31536000, immutable');
    return image.content;
  });
}
