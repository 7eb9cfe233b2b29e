import {staffDrawRoutes} from '@michikusa/core/contract/staff/draws';
import {settlementRoutes} from '@michikusa/core/contract/staff/settlement';
import {countDaysBetween, getFiscalYear} from '@michikusa/core/rules/calendar';
import {insertSignedInStaff} from '../support/testServer';
import * as actions from './actions/administratorActions';
import {createNetwork} from './network';
import {createRandom} from './random';
import {runOperation} from './report';
import {createStaffClient} from './staffClient';

export function createAdministrator(simulation) {
  const random = createRandom(simulation.seed, 'administrator');
  const network = createNetwork(simulation, random);
  return {
    simulation,
    random,
    network,
    draws: createStaffClient(simulation, network, staffDrawRoutes),
    settlements: createStaffClient(simulation, network, settlementRoutes),
  };
}

/** Every fourth reward is cancelled. Each draw is also tried a day early, and cancelled a day late. */
async function manageRewards(administrator) {
  const {content, tick} = administrator.simulation;
  for (const [index, {reward, endDate}] of content.campaigns.entries()) {
    const daysUntilDraw = countDaysBetween(tick.date, endDate);
    if (daysUntilDraw === 1 || daysUntilDraw === 0) {
      await runOperation(administrator, actions.runDraw, reward);
    }
    if (daysUntilDraw === (index % 4 === 2 ? 5 : -1)) {
      await runOperation(administrator, actions.cancelReward, reward);
    }
  }
}

/** By month and day. The first approval comes before the late expiry job, and must be refused. */
function getYearlyOperations(fiscalYear) {
  return {
    '03-15': [actions.editWelcomePoints],
    '03-20': [actions.savePlan, fiscalYear],
    '04-02': [actions.approveSettlement, fiscalYear - 1],
    '04-03': [actions.setSchoolStatus, false],
    '04-12': [actions.approveSettlement, fiscalYear - 1],
    '04-19': [actions.viewSettlement, fiscalYear - 1],
    '06-01': [actions.editWelcomePoints],
  };
}

export async function runAdministratorTurn(administrator) {
  const {simulation, network, random} = administrator;
  const {date} = simulation.tick;
  const fiscalYear = getFiscalYear(date);
  // A staff session does not last until the next tick.
  const {headers} = await insertSignedInStaff(
    simulation.server.context,
    'administrator',
  );
  simulation.staffHeaders = headers;
  await network.deliverDelayedMessages();

  await manageRewards(administrator);
  const operations = [
    getYearlyOperations(fiscalYear)[date.slice(5)],
    random.drawBoolean(0.1) && [actions.editAwardPoints],
    random.drawBoolean(0.05) && [
      actions.setSchoolStatus,
      random.drawBoolean(0.8),
    ],
    random.drawBoolean(0.05) && [actions.viewSettlement, fiscalYear],
  ];
  for (const operation of operations.filter(Boolean)) {
    await runOperation(administrator, ...operation);
  }
}
