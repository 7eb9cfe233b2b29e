import {ApiError} from '@michikusa/core/contract/errors';
import type {
  ImportKind,
  ImportPreview,
  SourceRow,
} from '@michikusa/core/contract/staff/imports';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {Database} from '../../db/database';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {countSkipReasons, type FileSummary} from './parsedFile';
import {hashPlan, planImport, type ImportRules} from './planImport';

export type RecordWrite<Value> = Value & {id: string; isNew: boolean};

/** The table that one kind of record is imported into. */
export interface ImportTarget<Value, Stored extends Value> {
  kind: ImportKind;
  /** The record that holds the imported ones, for the audit log. */
  parentId?: string;
  rules: ImportRules<Value, Stored>;
  /** Returns at least the stored records that can match `rows`. */
  listStored: (db: Database, rows: SourceRow<Value>[]) => Promise<Stored[]>;
  /** Blocks other edits of the stored records until the transaction ends. */
  lockStored: (trx: Database) => Promise<unknown>;
  writeRecords: (trx: Database, writes: RecordWrite<Value>[]) => Promise<void>;
}

interface SaveRequest<Value> {
  fileName: string;
  rows: SourceRow<Value>[];
  /** Defaults to every row. */
  selectedIndexes?: number[];
  /** Omitted where nothing was previewed. */
  planHash?: string;
}

export async function previewImport<Value, Stored extends Value & {id: string}>(
  db: Database,
  target: ImportTarget<Value, Stored>,
  file: FileSummary<Value>,
): Promise<ImportPreview<Value>> {
  const storedRecords = await target.listStored(db, file.rows);
  const plan = planImport(file.rows, storedRecords, target.rules);
  return {
    rows: plan,
    skippedRows: file.skippedRows,
    skippedByReason: countSkipReasons(plan, file.skippedByReason),
    planHash: hashPlan(plan),
  };
}

/** Plans again under lock, then stores the selected additions and changes in one transaction. */
export function saveImport<Value, Stored extends Value & {id: string}>(
  {db, clock}: Pick<ServerContext, 'db' | 'clock'>,
  staffId: string | null,
  target: ImportTarget<Value, Stored>,
  {fileName, rows, selectedIndexes, planHash}: SaveRequest<Value>,
) {
  return db.transaction().execute(async trx => {
    // Row locks cannot stop two imports from adding the same new record.
    await sql`select pg_advisory_xact_lock(hashtext(${`imports.${target.kind}`}))`.execute(
      trx,
    );
    await target.lockStored(trx);
    const storedRecords = await target.listStored(trx, rows);
    const plan = planImport(rows, storedRecords, target.rules);
    if (planHash !== undefined && planHash !== hashPlan(plan)) {
      throw new ApiError(
        'import_outdated',
        `The stored ${target.kind} changed after planHash was issued. Preview the file again`,
      );
    }

    const selection = new Set(selectedIndexes ?? plan.keys());
    const writes = plan
      .filter((_row, index) => selection.has(index))
      .filter(({action}) => action === 'add' || action === 'change')
      .map(({record, action, storedId}) => ({
        ...record,
        id: storedId ?? randomUUID(),
        isNew: action === 'add',
      }));
    const added = writes.filter(write => write.isNew).length;
    const counts = {added, changed: writes.length - added};
    if (writes.length > 0) {
      await target.writeRecords(trx, writes);
      await recordAuditEvent(
        trx,
        {
          staffId,
          action: `imports.${target.kind}`,
          targetId: target.parentId,
          targetLabel: fileName,
          details: {addedCount: counts.added, changedCount: counts.changed},
        },
        clock.now(),
      );
    }
    return {...counts, writes, plan};
  });
}
