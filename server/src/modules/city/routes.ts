import {cityRoutes} from '@michikusa/core/contract/city';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getCitySettings, getCurrentLegalTexts, listAreas} from './queries';

export function registerCityRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  addRoute(app, cityRoutes.getCity, async () => {
    const settings = await getCitySettings(context.db);
    return {
      ...settings,
      areas: await listAreas(context.db),
      isSmsOffered: context.smsSender !== null,
      contact: {
        department: settings.contactDepartment,
        phone: settings.contactPhone,
        email: settings.contactEmail,
        hours: settings.contactHours,
      },
    };
  });

  addRoute(app, cityRoutes.getLegalTexts, async ({query}) => {
    const {termsVersion, terms, privacy, termsEn, privacyEn} =
      await getCurrentLegalTexts(context.db);
    return query.language === 'en'
      ? {termsVersion, terms: termsEn ?? terms, privacy: privacyEn ?? privacy}
      : {termsVersion, terms, privacy};
  });
}
