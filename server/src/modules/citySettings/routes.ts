import {citySettingsRoutes} from '@michikusa/core/contract/staff/citySettings';
import {staffMapRoutes} from '@michikusa/core/contract/staff/map';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getMapSettings} from './getMapSettings';
import {getEditableSettings, saveSettings} from './settings';

// Four legal texts of the maximum length, at three bytes a character.
const SETTINGS_BODY_LIMIT_BYTES = 1024 * 1024;

export function registerCitySettingsRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;
  addRoute(app, staffMapRoutes.getMapSettings, () => getMapSettings(context));
  addRoute(app, citySettingsRoutes.getSettings, () => getEditableSettings(db));
  addRoute(
    app,
    citySettingsRoutes.saveSettings,
    ({staff, body}) =>
      db
        .transaction()
        .execute(trx => saveSettings(trx, staff.id, body, clock.now())),
    {bodyLimit: SETTINGS_BODY_LIMIT_BYTES},
  );
}
