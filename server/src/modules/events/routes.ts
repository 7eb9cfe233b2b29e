import {eventRoutes} from '@michikusa/core/contract/events';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {joinByCheckIn, joinByCode} from './joinEvent';
import {getEvent, listEvents} from './queries';
import {stampSpot} from './stampSpot';

export function registerEventRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, eventRoutes.listEvents, async ({walkerId}) => ({
    events: await listEvents(db, walkerId, clock.now()),
  }));
  addRoute(app, eventRoutes.getEvent, ({walkerId, params}) =>
    getEvent(db, walkerId, params.id, clock.now()),
  );
  addRoute(app, eventRoutes.joinByCheckIn, ({walkerId, params, body}) =>
    joinByCheckIn(context, walkerId, params.id, body),
  );
  addRoute(app, eventRoutes.joinByCode, ({walkerId, params, body}) =>
    joinByCode(context, walkerId, params.id, body.code),
  );
  addRoute(app, eventRoutes.stampSpot, ({walkerId, params, body}) =>
    stampSpot(context, walkerId, params.id, body),
  );
}
