import type {Database} from '../../db/database';
import {readSnapshot} from '../../db/readSnapshot';
import {DELIVERY_COLUMNS, selectPrizes} from '../draws/prizeQueries';
import {getAccount} from '../profile/queries';

function buildSectionQueries(db: Database, walkerId: string) {
  return {
    dailySteps: db
      .selectFrom('dailySteps')
      .select(['date', 'steps', 'source', 'syncedAt', 'correctionReason'])
      .where('walkerId', '=', walkerId)
      .orderBy('date'),
    stepCorrections: db
      .selectFrom('stepCorrections')
      .select([
        'date',
        'previousSteps',
        'steps',
        'amount',
        'reason',
        'createdAt',
      ])
      .where('walkerId', '=', walkerId)
      .orderBy('sequence'),
    weightEntries: db
      .selectFrom('weightEntries')
      .select(['date', 'weightKg'])
      .where('walkerId', '=', walkerId)
      .where('weightKg', 'is not', null)
      .orderBy('date'),
    ledger: db
      .selectFrom('ledgerEntries')
      .select(['date', 'kind', 'amount', 'label', 'fiscalYear', 'createdAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('id'),
    donations: db
      .selectFrom('donations')
      .leftJoin('schools', 'schools.id', 'schoolId')
      .select([
        'name as school',
        'points',
        'ticketsIssued',
        'isStanding',
        'fiscalYear',
        'createdAt',
      ])
      .where('walkerId', '=', walkerId)
      .orderBy('createdAt'),
    standingDonations: db
      .selectFrom('standingDonations')
      .leftJoin('schools', 'schools.id', 'schoolId')
      .select(['name as school', 'createdAt'])
      .where('walkerId', '=', walkerId),
    ticketUses: db
      .selectFrom('rewardEntries')
      .innerJoin('rewards', 'rewards.id', 'rewardId')
      .select(['title', 'tickets', 'isAgeConfirmed', 'createdAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('createdAt'),
    drawEntries: db
      .selectFrom('rewardEntrants')
      .innerJoin('rewards', 'rewards.id', 'rewardId')
      .select([
        'title',
        'drawAt',
        'entryNumber',
        'tickets',
        'result',
        'drawPosition',
      ])
      .where('walkerId', '=', walkerId)
      .orderBy('drawAt'),
    prizes: selectPrizes(db)
      .select([
        'title',
        'status',
        'offeredAt',
        'lastClaimDate',
        'claimedAt',
        'dispatchedAt',
        'trackingNumber',
        ...DELIVERY_COLUMNS,
      ])
      .where('entrant.walkerId', '=', walkerId)
      .orderBy('offeredAt'),
    courseRuns: db
      .selectFrom('courseRuns')
      .innerJoin('courses', 'courses.id', 'courseId')
      .select(['title', 'courseType', 'state', 'startedAt', 'endedAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('startedAt'),
    events: db
      .selectFrom('eventParticipations')
      .innerJoin('events', 'events.id', 'eventId')
      .select(['title', 'createdAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('createdAt'),
    stamps: db
      .selectFrom('stamps')
      .innerJoin('rallySpots', 'rallySpots.id', 'spotId')
      .select(['name', 'createdAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('createdAt'),
    surveyAnswers: db
      .selectFrom('surveyAnswers')
      .innerJoin('surveys', 'surveys.id', 'surveyId')
      .select(['title', 'questions', 'answers', 'createdAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('createdAt'),
    groups: db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'groupId')
      .select(['name', 'kind', 'joinedAt'])
      .select(eb =>
        eb('ownerId', 'is not distinct from', walkerId).as('isOwner'),
      )
      .where('walkerId', '=', walkerId)
      .orderBy('joinedAt'),
    readNotices: db
      .selectFrom('noticeReads')
      .innerJoin('notices', 'notices.id', 'noticeId')
      .select(['title', 'publishAt'])
      .where('walkerId', '=', walkerId)
      .orderBy('publishAt'),
    submittedNameReports: db
      .selectFrom('nameReports')
      .select(['createdAt', 'resolvedAt'])
      .select(eb => eb('groupId', 'is not', null).as('isGroupName'))
      .where('reporterId', '=', walkerId)
      .orderBy('createdAt'),
    // A pending recovery would reveal the owner's new contact to whoever holds the lost phone.
    recoveries: db
      .selectFrom('accountRecoveries')
      .select(['oldContact', 'newContact', 'identityCheck', 'decidedAt'])
      .where('walkerId', '=', walkerId)
      .where('outcome', '=', 'approved')
      .orderBy('decidedAt'),
  };
}

/** Everything recorded about one walker, read from a single snapshot. */
export function collectAccountData(
  db: Database,
  walkerId: string,
): Promise<Record<string, unknown>> {
  return readSnapshot(db, async trx => {
    const account = await getAccount(trx, walkerId);
    const accountState = await trx
      .selectFrom('walkers')
      .select(['language', 'suspendedAt'])
      .where('id', '=', walkerId)
      .executeTakeFirstOrThrow();
    const sections: Record<string, unknown> = {
      account: {...account, ...accountState},
    };
    for (const [name, query] of Object.entries(
      buildSectionQueries(trx, walkerId),
    )) {
      sections[name] = await query.execute();
    }
    return sections;
  });
}
