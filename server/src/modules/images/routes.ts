import {imageRoutes} from '@michikusa/core/contract/images';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {requireFound} from '../../http/requireFound';

export function registerImageRoutes(
  app: FastifyInstance,
  {db}: ServerContext,
): void {
  addRoute(app, imageRoutes.getImage, async ({params, reply}) => {
    const row = await db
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
