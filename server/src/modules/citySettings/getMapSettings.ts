import type {MapSettings} from '@michikusa/core/contract/staff/map';
import type {Coordinate} from '@michikusa/core/rules/geo';
import {sql} from 'kysely';
import type {ServerContext} from '../../context';

export async function getMapSettings({
  db,
  settings,
}: ServerContext): Promise<MapSettings> {
  const {rows} = await sql<Coordinate>`
    select (checkpoints->0->>'lat')::float8 as lat, (checkpoints->0->>'lng')::float8 as lng
    from courses where checkpoints <> '[]'
    union all select lat, lng from rally_spots
    union all select lat, lng from events where lat is not null
    limit 1
  `.execute(db);
  return {
    tileUrl: settings.mapTileUrl ?? null,
    tileAttribution: settings.mapTileAttribution ?? null,
    center: rows[0] ?? null,
  };
}
