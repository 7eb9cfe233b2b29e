import {addDays, getDayStart} from '@michikusa/core/rules/calendar';
import {insertReward, insertSchool} from '../support/records';
import {insertSurvey} from '../support/surveyRecords';
import {
  insertCourse,
  insertEvent,
  insertRally,
  insertVirtualCourse,
} from '../support/walkRecords';
import {DATES} from './timeline';

const SCHOOL_COUNT = 7;
const VIRTUAL_COURSE_LENGTHS_M = [10_000, 120_000, 500_000];
const CAMPAIGN_INTERVAL_DAYS = 30;
const CAMPAIGN_DURATION_DAYS = 45;

/** An event, a rally, a survey and a reward that are open for the same period. */
async function insertCampaign(db, firstDate) {
  const startsAt = getDayStart(firstDate);
  const endDate = addDays(firstDate, CAMPAIGN_DURATION_DAYS);
  const endsAt = getDayStart(endDate);
  return {
    firstDate,
    endDate,
    event: await insertEvent(db, {startsAt, endsAt}),
    rally: await insertRally(db, {startsAt, endsAt}),
    survey: await insertSurvey(db, {publishAt: startsAt, closesAt: endsAt}),
    reward: await insertReward(db, {
      publishAt: startsAt,
      drawAt: endsAt,
      winnerCount: 3,
    }),
  };
}

/** Gives the database and the model the same content. One campaign spans each year end. */
export async function insertContent(db, model, random) {
  const content = {
    schools: [],
    realCourses: [],
    virtualCourses: [],
    campaigns: [],
  };
  // Ids break ties in a settlement, so they follow the seed. The names sort in the same order.
  const schoolIds = Array.from({length: SCHOOL_COUNT}, random.drawUuid).sort();
  for (const [index, id] of schoolIds.entries()) {
    content.schools.push(
      await insertSchool(db, {
        id,
        name: `第${index + 1}小学校`,
        nameKana: null,
      }),
    );
  }
  for (const lengthM of VIRTUAL_COURSE_LENGTHS_M) {
    content.realCourses.push(await insertCourse(db));
    content.virtualCourses.push(await insertVirtualCourse(db, {lengthM}));
  }
  for (const firstDate of DATES.filter(
    (_date, index) => index % CAMPAIGN_INTERVAL_DAYS === 0,
  )) {
    content.campaigns.push(await insertCampaign(db, firstDate));
  }

  const rowsByTable = {
    schools: content.schools,
    courses: [...content.realCourses, ...content.virtualCourses],
    events: content.campaigns.flatMap(({event, rally}) => [event, rally]),
    rallySpots: content.campaigns.flatMap(({rally}) => rally.spots),
    surveys: content.campaigns.map(({survey}) => survey),
    rewards: content.campaigns.map(({reward}) => reward),
  };
  for (const [table, rows] of Object.entries(rowsByTable)) {
    rows.forEach(row => model.saveContent(table, row));
  }
  return content;
}

export async function updateContent({server, model}, table, id, columns) {
  await server.db
    .updateTable(table)
    .set(columns)
    .where('id', '=', id)
    .execute();
  model.saveContent(table, {id, ...columns});
}

/** Usually an open campaign, and sometimes one that has ended or not begun. */
export function pickCampaign({simulation: {content, tick}, random}) {
  const openCampaigns = content.campaigns.filter(
    ({firstDate, endDate}) => firstDate <= tick.date && tick.date < endDate,
  );
  return random.pickItem(
    random.drawBoolean(0.9) ? openCampaigns : content.campaigns,
  );
}
