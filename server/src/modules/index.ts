import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../context';
import {registerAccountRoutes} from './account/routes';
import {registerAuditLogRoutes} from './auditLog/routes';
import {registerBackofficeFileRoutes} from './backofficeFiles/routes';
import {registerCityRoutes} from './city/routes';
import {registerCitySettingsRoutes} from './citySettings/routes';
import {registerCourseRoutes} from './courses/routes';
import {registerDonationRoutes} from './donations/routes';
import {registerDrawRoutes} from './draws/routes';
import {registerStaffDrawRoutes} from './draws/staffRoutes';
import {registerEventRoutes} from './events/routes';
import {registerGroupRoutes} from './groups/routes';
import {registerHelpDeskRoutes} from './helpDesk/routes';
import {registerHomeRoutes} from './home/routes';
import {registerImageRoutes} from './images/routes';
import {registerImpactRoutes} from './impact/routes';
import {registerImportRoutes} from './imports/routes';
import {registerNoticeRoutes} from './notices/routes';
import {registerPointRoutes} from './points/routes';
import {registerProfileRoutes} from './profile/routes';
import {registerPublicPageRoutes} from './publicPages/routes';
import {registerPublishingRoutes} from './publishing/routes';
import {registerRankingRoutes} from './rankings/routes';
import {registerReconciliationRoutes} from './reconciliation/routes';
import {registerReportRoutes} from './reports/routes';
import {registerRewardRoutes} from './rewards/routes';
import {registerSchoolRoutes} from './schools/routes';
import {registerSettlementRoutes} from './settlement/routes';
import {registerSignInRoutes} from './signIn/routes';
import {registerStaffRoutes} from './staff/routes';
import {registerStepHistoryRoutes} from './stepHistory/routes';
import {registerStepRoutes} from './steps/routes';
import {registerSurveyRoutes} from './surveys/routes';
import {registerSystemRoutes} from './system/routes';
import {registerWeightRoutes} from './weight/routes';

type RouteRegistrar = (
  app: FastifyInstance,
  context: ServerContext,
) => void | Promise<void>;

export const ROUTE_REGISTRARS: RouteRegistrar[] = [
  registerAccountRoutes,
  registerAuditLogRoutes,
  registerBackofficeFileRoutes,
  registerCityRoutes,
  registerCitySettingsRoutes,
  registerCourseRoutes,
  registerDonationRoutes,
  registerDrawRoutes,
  registerEventRoutes,
  registerGroupRoutes,
  registerHelpDeskRoutes,
  registerHomeRoutes,
  registerImageRoutes,
  registerImpactRoutes,
  registerImportRoutes,
  registerNoticeRoutes,
  registerPointRoutes,
  registerProfileRoutes,
  registerPublicPageRoutes,
  registerPublishingRoutes,
  registerRankingRoutes,
  registerReconciliationRoutes,
  registerReportRoutes,
  registerRewardRoutes,
  registerSchoolRoutes,
  registerSettlementRoutes,
  registerSignInRoutes,
  registerStaffDrawRoutes,
  registerStaffRoutes,
  registerStepHistoryRoutes,
  registerStepRoutes,
  registerSurveyRoutes,
  registerSystemRoutes,
  registerWeightRoutes,
];
