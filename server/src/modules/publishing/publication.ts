import {ApiError} from '@michikusa/core/contract/errors';
import type {
  Publication,
  PublicationQuery,
} from '@michikusa/core/contract/staff/content';
import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';
import type {Database} from '../../db/database';
import {matchSearchText, selectPage} from '../../db/paging';

function toPublication(publishAt: Date | null, now: Date): Publication {
  if (publishAt === null) {
    return {status: 'draft', publishAt};
  }
  return {
    status: publishAt > now ? 'scheduled' : 'published',
    publishAt: publishAt.toISOString(),
  };
}

interface PublicationChange {
  input: Publication;
  previous?: Publication;
  /** When the content stops being usable, where it does. */
  endsAt?: string;
}

function choosePublishAt(
  {input, previous}: PublicationChange,
  now: Date,
): Date | null {
  const previousAt = previous?.publishAt ? new Date(previous.publishAt) : null;
  if (input.status === 'published') {
    return previousAt && previousAt <= now ? previousAt : now;
  }
  if (input.status === 'draft' || input.publishAt === null) {
    return null;
  }
  const scheduledAt = new Date(input.publishAt);
  // An unchanged time may have passed while the form was open.
  if (scheduledAt <= now && scheduledAt.getTime() !== previousAt?.getTime()) {
    throw new ApiError(
      'publish_time_passed',
      `publishAt ${input.publishAt} is not in the future`,
    );
  }
  return scheduledAt;
}

/** The value of `publish_at`. Editing published content keeps its date. */
export function resolvePublishAt(
  change: PublicationChange,
  now: Date,
): Date | null {
  const publishAt = choosePublishAt(change, now);
  if (publishAt && change.endsAt && new Date(change.endsAt) <= publishAt) {
    throw new ApiError(
      'ends_before_publication',
      `The end ${change.endsAt} is not after the publication ${publishAt.toISOString()}`,
    );
  }
  return publishAt;
}

interface PublicationRow {
  id: string;
  title: string;
  publishAt: Date | null;
}

/** Builds the `list` method of a store from its query and its row mapping. */
export function createPublicationList<
  Tables,
  Table extends keyof Tables,
  Row extends PublicationRow,
  Summary,
>(
  selectRows: (db: Database) => SelectQueryBuilder<Tables, Table, Row>,
  toSummary: (row: Row, now: Date) => Summary,
) {
  return async (db: Database, query: PublicationQuery, now: Date) => {
    const statusConditions = {
      all: sql<SqlBool>`true`,
      draft: sql<SqlBool>`publish_at is null`,
      scheduled: sql<SqlBool>`publish_at > ${now}`,
      published: sql<SqlBool>`publish_at <= ${now}`,
    };
    const matches = selectRows(db)
      .where(statusConditions[query.status ?? 'all'])
      .where(matchSearchText(['title'], query.q));
    const {items, total} = await selectPage(db, matches, query);
    return {items: items.map(row => toSummary(row, now)), total};
  };
}

/** Replaces a row's `publishAt` with its publication state. */
export function withPublication<Row extends PublicationRow>(
  {publishAt, ...row}: Row,
  now: Date,
) {
  return {...row, ...toPublication(publishAt, now)};
}
