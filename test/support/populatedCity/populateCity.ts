import {JOBS} from '../../../server/src/jobs';
import {endPastYears} from '../../../server/src/modules/yearEnd/endPastYears';
import {TEST_NOW} from '../../fakes/manualClock';
import {donatePoints} from '../givingRecords';
import {createHelpDesk} from '../helpDeskRecords';
import {syncToday} from '../rankingRecords';
import {insertRow} from '../records';
import {
  saveStandingDonation,
  sendSettlementRequest,
} from '../settlementRecords';
import {
  earnAwards,
  formGroups,
  recordHealthData,
  winPrizes,
} from './activities';
import {insertContent} from './content';
import {DISPLAYED_TEXTS, PRIVATE_TEXTS} from './personalData';

export const SETTLED_YEAR = 2024;
export const UNSETTLED_YEAR = 2025;

export function buildPlanInput(school) {
  return {
    version: 0,
    pointsPerYen: 1,
    budgetYen: 10_000,
    defaultTargetYen: 5000,
    targets: [{schoolId: school.id, targetYen: 8000}],
  };
}

async function completePastYears(server, walker, school) {
  await saveStandingDonation(walker, school);
  for (const fiscalYear of [SETTLED_YEAR, UNSETTLED_YEAR]) {
    await syncToday(server, walker, 9000);
    await donatePoints(walker, 5, {schoolId: school.id});
    await sendSettlementRequest(server, 'savePlan', {
      params: {fiscalYear},
      body: buildPlanInput(school),
    });
    server.clock.setTime(`${fiscalYear + 1}-04-01T00:00:00+09:00`);
    await endPastYears(server.context);
    server.clock.setTime(`${fiscalYear + 1}-04-10T12:00:00+09:00`);
  }
  const params = {fiscalYear: SETTLED_YEAR};
  const {previewHash} = await sendSettlementRequest(server, 'getSettlement', {
    params,
  });
  await sendSettlementRequest(server, 'approveSettlement', {
    params,
    body: {previewHash},
  });
}

/** Recovers the account once, signs in again, and leaves a second recovery pending. */
async function recoverAccount(server, helpDesk, lostWalker) {
  const {contact, requestedContact, identityCheck} = PRIVATE_TEXTS;
  const approver = await createHelpDesk(server);
  await approver.recoveries.approveRecovery(
    await helpDesk.requestRecovery(lostWalker, {
      newContact: contact,
      identityCheck,
    }),
  );
  const walker = await server.signIn(contact);
  const {params: pendingRecovery} = await helpDesk.requestRecovery(walker, {
    newContact: requestedContact,
    identityCheck,
  });
  return {walker, pendingRecovery};
}

/**
 * Plays three fiscal years, ending at `TEST_NOW`, in which `walker` uses every feature.
 * accountDeletion.test.ts fails until a new table that refers to a walker gets a row here.
 */
export async function populateCity(server) {
  server.clock.setTime('2025-03-20T12:00:00+09:00');
  await server.db
    .updateTable('citySettings')
    .set({welcomePoints: 50})
    .execute();
  const content = await insertContent(server);
  const newWalker = await server.createWalker({
    contact: PRIVATE_TEXTS.firstContact,
    nickname: DISPLAYED_TEXTS.nickname,
    gender: 'female',
  });
  const friend = await server.createWalker();
  await syncToday(server, friend, 5000);
  await completePastYears(server, newWalker, content.school);

  server.clock.setTime('2026-10-14T08:00:00+09:00');
  const helpDesk = await createHelpDesk(server);
  const city = {
    server,
    content,
    friend,
    helpDesk,
    ...(await recoverAccount(server, helpDesk, newWalker)),
  };
  await recordHealthData(city);
  const records = {
    ...(await earnAwards(city)),
    ...(await formGroups(city)),
    ...(await winPrizes(city)),
  };

  server.clock.setTime(TEST_NOW);
  // The queued jobs are left waiting, so that the queue has rows too.
  for (const job of JOBS.filter(({schedule}) => schedule)) {
    await job.run(server.context, {});
  }
  // A correct ledger gives the recount no difference to store.
  await insertRow(server.db, 'reconciliationDifferences', {
    sortOrder: 0,
    kind: 'balance',
    walkerId: city.walker.id,
    expected: 1,
    actual: 0,
  });
  return {
    ...city,
    ...records,
    transferCode: await city.walker.api.account.issueTransferCode(),
    exportLink: await city.walker.api.account.createExportLink(),
  };
}
