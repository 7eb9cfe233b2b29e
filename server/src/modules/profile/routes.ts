import {profileRoutes} from '@michikusa/core/contract/profile';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getAccount} from './queries';
import {saveProfile} from './saveProfile';
import {updatePreferences} from './updatePreferences';

export function registerProfileRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, profileRoutes.getAccount, ({walkerId}) =>
    getAccount(db, walkerId),
  );

  addRoute(app, profileRoutes.saveProfile, async ({walkerId, body}) => {
    await saveProfile(db, walkerId, body, clock.now());
    return getAccount(db, walkerId);
  });

  addRoute(app, profileRoutes.updatePreferences, async ({walkerId, body}) => {
    await updatePreferences(db, walkerId, body);
    return getAccount(db, walkerId);
  });
}
