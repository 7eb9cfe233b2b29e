import {weightRoutes} from '@michikusa/core/contract/weight';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {applyWeightEdits} from './applyWeightEdits';
import {listWeightEntries} from './listWeightEntries';

export function registerWeightRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, weightRoutes.listWeightEntries, async ({walkerId}) => ({
    entries: await listWeightEntries(context.db, walkerId),
  }));
  addRoute(app, weightRoutes.syncWeight, async ({walkerId, body}) => ({
    statuses: await applyWeightEdits(context, walkerId, body.edits),
    entries: await listWeightEntries(context.db, walkerId),
  }));
}
