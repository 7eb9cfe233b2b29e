import {
  MAX_IMAGE_BYTES,
  staffImageRoutes,
} from '@michikusa/core/contract/staff/images';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {encodeImage} from './encodeImage';

async function storeImage(
  {db, clock}: ServerContext,
  staffId: string,
  upload: unknown,
) {
  const image = await encodeImage(upload);
  return db.transaction().execute(async trx => {
    const {id} = await trx
      .insertInto('images')
      .values({...image, createdAt: clock.now()})
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordAuditEvent(
      trx,
      {staffId, action: 'images.upload', targetId: id},
      clock.now(),
    );
    return {id};
  });
}

export function registerImageUploadRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  // The plugin scope keeps the raw body parser away from other routes.
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      '*',
      {parseAs: 'buffer'},
      (_request, body, done) => done(null, body),
    );
    addRoute(
      scope,
      staffImageRoutes.uploadImage,
      ({request, staff}) => storeImage(context, staff.id, request.body),
      {bodyLimit: MAX_IMAGE_BYTES},
    );
  });
}
