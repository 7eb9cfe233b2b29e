import type {
  FieldChange,
  PreviewRow,
  SkipReason,
  SourceRow,
} from '@michikusa/core/contract/staff/imports';
import {createHash} from 'node:crypto';

interface MatchRule<Value> {
  /** Records with equal keys may match. A null key matches nothing. */
  getKey: (record: Value) => string | null;
  isMatch?: (record: Value, stored: Value) => boolean;
}

export interface ImportRules<Value, Stored extends Value> {
  /** A later row with the same key as an earlier one is a duplicate. */
  getDuplicateKey: (record: Value) => string;
  /** Strongest evidence first. */
  matchRules: MatchRule<Value>[];
  listChanges: (record: Value, stored: Stored) => FieldChange[];
  /** Returns why `stored` must not be changed, if it must not. */
  findProtection?: (stored: Stored) => SkipReason | undefined;
}

type PlannedRow<Value> = PreviewRow<Value> & {storedId?: string};

/** An import never erases: a value that the file lacks is no change. */
export function compareField(
  field: FieldChange['field'],
  before: string | null,
  after: string | null,
): FieldChange[] {
  return after && after !== before
    ? [{field, before: before ?? '', after}]
    : [];
}

/** Pairs rows with stored records one to one. Every row tries a rule before any row tries the next. */
function matchRows<Value, Stored extends Value>(
  rows: SourceRow<Value>[],
  storedRecords: Stored[],
  matchRules: MatchRule<Value>[],
): Map<SourceRow<Value>, Stored> {
  const matches = new Map<SourceRow<Value>, Stored>();
  const unmatched = new Set(storedRecords);
  for (const {getKey, isMatch = () => true} of matchRules) {
    const storedByKey = new Map<string | null, Stored[]>();
    for (const stored of unmatched) {
      const key = getKey(stored);
      if (key !== null) {
        storedByKey.set(key, [...(storedByKey.get(key) ?? []), stored]);
      }
    }
    for (const row of rows.filter(candidate => !matches.has(candidate))) {
      const match = storedByKey
        .get(getKey(row.record))
        ?.find(stored => unmatched.has(stored) && isMatch(row.record, stored));
      if (match) {
        matches.set(row, match);
        unmatched.delete(match);
      }
    }
  }
  return matches;
}

/** Decides what saving each row would do. The result is in the order of `rows`. */
export function planImport<Value, Stored extends Value & {id: string}>(
  rows: SourceRow<Value>[],
  storedRecords: Stored[],
  rules: ImportRules<Value, Stored>,
): PlannedRow<Value>[] {
  const firstRowByKey = new Map<string, SourceRow<Value>>();
  for (const row of rows) {
    const key = rules.getDuplicateKey(row.record);
    firstRowByKey.set(key, firstRowByKey.get(key) ?? row);
  }
  const uniqueRows = new Set(firstRowByKey.values());
  const matches = matchRows([...uniqueRows], storedRecords, rules.matchRules);

  return rows.map(row => {
    if (!uniqueRows.has(row)) {
      return {...row, action: 'skip', reason: 'duplicate', changes: []};
    }
    const stored = matches.get(row);
    if (!stored) {
      return {...row, action: 'add', changes: []};
    }
    const changes = rules.listChanges(row.record, stored);
    if (changes.length === 0) {
      return {...row, action: 'unchanged', changes};
    }
    const reason = rules.findProtection?.(stored);
    return reason
      ? {...row, action: 'skip', reason, changes: []}
      : {...row, action: 'change', changes, storedId: stored.id};
  });
}

export function hashPlan(plan: PlannedRow<unknown>[]): string {
  const outcomes = plan.map(row => [row.action, row.storedId, row.changes]);
  return createHash('sha256').update(JSON.stringify(outcomes)).digest('hex');
}
