import type {Database} from '../../../db/database';
import type {ReportSnapshotKind} from '../../../db/schema';
import type {MonthFigures} from './monthFigures';
import type {SurveyFigures} from './surveyFigures';
import type {YearFigures} from './yearFigures';

interface FiguresByKind {
  month: MonthFigures;
  fiscalYear: YearFigures;
  survey: SurveyFigures;
}

export interface Snapshot<Kind extends ReportSnapshotKind> {
  key: string;
  figures: FiguresByKind[Kind];
  /** A final snapshot is not computed again. */
  isFinal: boolean;
  computedAt: Date;
}

export function selectSnapshots<Kind extends ReportSnapshotKind>(
  db: Database,
  kind: Kind,
) {
  return db
    .selectFrom('reportSnapshots')
    .select(['key', 'figures', 'isFinal', 'computedAt'])
    .where<'kind', ReportSnapshotKind>('kind', '=', kind)
    .orderBy('key')
    .$castTo<Snapshot<Kind>>();
}

export async function listFinalKeys(
  db: Database,
  kind: ReportSnapshotKind,
): Promise<string[]> {
  const snapshots = await selectSnapshots(db, kind)
    .where('isFinal', '=', true)
    .execute();
  return snapshots.map(snapshot => snapshot.key);
}

export async function saveSnapshot<Kind extends ReportSnapshotKind>(
  db: Database,
  kind: Kind,
  snapshot: Snapshot<Kind>,
): Promise<void> {
  const columns = {...snapshot, figures: JSON.stringify(snapshot.figures)};
  await db
    .insertInto('reportSnapshots')
    .values({kind, ...columns})
    .onConflict(conflict =>
      conflict.columns(['kind', 'key']).doUpdateSet(columns),
    )
    .execute();
}
