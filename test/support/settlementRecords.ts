import {staffSchoolReportRoutes} from '@michikusa/core/contract/staff/schoolReports';
import {settlementRoutes} from '@michikusa/core/contract/staff/settlement';
import {insertIllustration} from '../../dev/demo/images';
import {REPORT_ILLUSTRATIONS} from '../../dev/demo/reportIllustrations';
import {endPastYears} from '../../server/src/modules/yearEnd/endPastYears';
import {donatePoints} from './givingRecords';
import {grantPoints} from './records';

export const FISCAL_YEAR = 2026;
export const YEAR_END = '2027-04-01T00:00:00+09:00';

/** Signs in a new administrator for each request, because staff sessions expire when the clock moves. */
export async function sendSettlementRequest(server, routeName, request = {}) {
  const administrator = await server.createStaff();
  return administrator.sendRequest(settlementRoutes[routeName], {
    params: {fiscalYear: FISCAL_YEAR},
    ...request,
  });
}

export function savePlan(server, overrides = {}) {
  return sendSettlementRequest(server, 'savePlan', {
    body: {
      version: 0,
      pointsPerYen: 10,
      budgetYen: 10_000,
      defaultTargetYen: null,
      targets: [],
      ...overrides,
    },
  });
}

export function getSettlement(server) {
  return sendSettlementRequest(server, 'getSettlement');
}

export async function approveSettlement(server, preview = undefined) {
  const {previewHash} = preview ?? (await getSettlement(server));
  return sendSettlementRequest(server, 'approveSettlement', {
    body: {previewHash},
  });
}

export function endFiscalYear(server) {
  server.clock.setTime(YEAR_END);
  return endPastYears(server.context);
}

export async function settleYear(server, planOverrides = {}) {
  await savePlan(server, planOverrides);
  await endFiscalYear(server);
  return approveSettlement(server);
}

export async function grantAndDonate(server, walker, points, school = null) {
  await grantPoints(server, walker.id, points);
  return donatePoints(walker, points, {schoolId: school?.id ?? null});
}

export function saveStandingDonation(walker, school = null) {
  return walker.api.impact.saveStandingDonation({
    body: {schoolId: school?.id ?? null},
  });
}

export function updateSchool({db}, school, columns) {
  return db
    .updateTable('schools')
    .set(columns)
    .where('id', '=', school.id)
    .execute();
}

export async function publishReport(server, school, overrides = {}) {
  const editor = await server.createStaff('editor');
  return editor.sendRequest(staffSchoolReportRoutes.create, {
    body: {
      schoolId: school.id,
      fiscalYear: FISCAL_YEAR,
      title: '絵本を買いました',
      body: 'ありがとうございました。',
      photos: [],
      status: 'published',
      publishAt: null,
      ...overrides,
    },
  });
}

export async function insertPhoto(server, name, caption) {
  const imageId = await insertIllustration(
    server.context,
    REPORT_ILLUSTRATIONS[name],
  );
  return {imageId, caption};
}
