import {randomUUID} from 'node:crypto';
import {ApiError} from '@michikusa/core/contract/errors';
import type {
  ContentRecord,
  PublicationStatus,
} from '@michikusa/core/contract/staff/content';
import type {ServerContext} from '../../context';
import {FOREIGN_KEY_VIOLATION, mapViolation} from '../../db/constraintErrors';
import type {Database, DatabaseTransaction} from '../../db/database';
import {assertCurrentVersion} from '../../http/assertCurrentVersion';
import {requireFound} from '../../http/requireFound';
import {listChangedFields} from '../auditLog/listChangedFields';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import type {ContentStore} from './contentStore';

export type ContentDetail = ContentRecord &
  ({title: string; status: PublicationStatus} | {name: string});

interface VersionedId {
  id: string;
  version: number;
}

const mapUnknownReference = mapViolation(
  FOREIGN_KEY_VIOLATION,
  () => new ApiError('unknown_reference', 'imageId or areaId does not exist'),
);

/** Reads and changes one kind of content. Each change locks the row, checks its version and is audited. */
export function createContentChanges<
  Input extends object,
  Detail extends ContentDetail,
>({db, clock}: ServerContext, store: ContentStore<Input, Detail>) {
  async function getContent(executor: Database, id: string): Promise<Detail> {
    return requireFound(
      await store.find(executor, id, clock.now()),
      `Record ${id} of ${store.resource}`,
    );
  }

  // FOR UPDATE also waits for a walker's pending insert that refers to the row, so `usageCount` is final.
  async function lockContent(
    trx: DatabaseTransaction,
    {id, version}: VersionedId,
  ): Promise<Detail> {
    await trx
      .selectFrom(store.table)
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const content = await getContent(trx, id);
    assertCurrentVersion(content.version, version);
    return content;
  }

  function auditChange(
    trx: DatabaseTransaction,
    staffId: string,
    verb: string,
    content: ContentDetail,
    changedFields?: string[],
  ) {
    return recordAuditEvent(
      trx,
      {
        staffId,
        action: `${store.resource}.${verb}`,
        targetId: content.id,
        targetLabel: 'title' in content ? content.title : content.name,
        details: {
          ...('title' in content && {publicationStatus: content.status}),
          ...(changedFields && {changedFields: changedFields.join()}),
        },
      },
      clock.now(),
    );
  }

  function createContent(staffId: string, input: Input): Promise<Detail> {
    return db.transaction().execute(async trx => {
      const id = randomUUID();
      await store
        .insert(trx, id, input, clock.now())
        .catch(mapUnknownReference);
      const content = await getContent(trx, id);
      await auditChange(trx, staffId, 'create', content);
      return content;
    });
  }

  function updateContent(
    staffId: string,
    target: VersionedId,
    input: Input,
  ): Promise<Detail> {
    return db.transaction().execute(async trx => {
      const previous = await lockContent(trx, target);
      await store
        .update(trx, previous, input, clock.now())
        .catch(mapUnknownReference);
      await trx
        .updateTable(store.table)
        .set({version: target.version + 1})
        .where('id', '=', target.id)
        .execute();
      const content = await getContent(trx, target.id);
      const changedFields = listChangedFields(
        previous,
        content,
        Object.keys(input),
      );
      await auditChange(trx, staffId, 'update', content, changedFields);
      return content;
    });
  }

  function deleteContent(
    staffId: string,
    target: VersionedId,
  ): Promise<Detail> {
    return db.transaction().execute(async trx => {
      const content = await lockContent(trx, target);
      await trx
        .deleteFrom(store.table)
        .where('id', '=', target.id)
        .execute()
        .catch(
          mapViolation(
            FOREIGN_KEY_VIOLATION,
            () =>
              new ApiError(
                'content_in_use',
                `Other records refer to ${target.id}`,
              ),
          ),
        );
      await auditChange(trx, staffId, 'delete', content);
      return content;
    });
  }

  return {getContent, createContent, updateContent, deleteContent};
}
