import {pickCampaign, updateContent} from '../content';

export function runDraw({draws}, {id}) {
  return draws.run({params: {id}});
}

export function cancelReward({draws}, {id}) {
  return draws.cancel({params: {id}, body: {reason: '賞品を用意できないため'}});
}

/** The short first year stays within this budget, and the full year usually exceeds it. */
export function savePlan({simulation, settlements, random}, fiscalYear) {
  return settlements.savePlan({
    params: {fiscalYear},
    body: {
      version: 0,
      pointsPerYen: random.pickItem([3, 7, 10]),
      budgetYen: simulation.walkerCount * random.drawInteger(90, 130),
      defaultTargetYen: null,
      targets: [],
    },
  });
}

export function viewSettlement({settlements}, fiscalYear) {
  return settlements.getSettlement({params: {fiscalYear}});
}

export async function approveSettlement(administrator, fiscalYear) {
  const {previewHash} = await viewSettlement(administrator, fiscalYear);
  await administrator.settlements.approveSettlement({
    params: {fiscalYear},
    body: {previewHash},
  });
}

export function setSchoolStatus({simulation, random}, isActive) {
  const {id} = random.pickItem(simulation.content.schools);
  return updateContent(simulation, 'schools', id, {isActive});
}

export function editAwardPoints(administrator) {
  const {simulation, random} = administrator;
  const {event, rally, survey} = pickCampaign(administrator);
  const [table, rows] = random.pickItem([
    ['courses', simulation.content.realCourses],
    ['courses', simulation.content.virtualCourses],
    ['events', [event, rally]],
    ['rallySpots', rally.spots],
    ['surveys', [survey]],
  ]);
  return updateContent(simulation, table, random.pickItem(rows).id, {
    points: random.drawInteger(30, 90),
  });
}

export async function editWelcomePoints({simulation: {server, model}, random}) {
  const welcomePoints = random.drawInteger(1, 150);
  await server.db.updateTable('citySettings').set({welcomePoints}).execute();
  model.setWelcomePoints(welcomePoints);
}
