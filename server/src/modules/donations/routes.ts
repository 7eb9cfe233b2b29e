import {donationRoutes} from '@michikusa/core/contract/donations';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {createDonation} from './createDonation';

export function registerDonationRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, donationRoutes.createDonation, ({walkerId, body}) =>
    createDonation(context, walkerId, body),
  );
}
