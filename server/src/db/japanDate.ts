import {JAPAN_OFFSET_MS, type IsoDate} from '@michikusa/core/rules/calendar';
import {sql} from 'kysely';

/** The date in Japan of a timestamp column, whatever the session's time zone. */
export function buildJapanDateSql(column: string) {
  return sql<IsoDate>`(${sql.ref(column)} at time zone 'UTC' + ${JAPAN_OFFSET_MS} * interval '1 millisecond')::date`;
}
