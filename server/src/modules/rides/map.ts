import type { MapSettings, MapTile, Town } from '@parvis/core/api/rides';
import { roundPoint, tileSize, unprojectPixel } from '@parvis/core/rules/geo';
import { publicStepsPerDegree } from '@parvis/core/rules/rides';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { createChildWorker } from '../../platform/childWorker';
import type { Context, UserScope } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import type { Database } from '../../platform/database/queryBuilder';
import type * as townTasks from './towns.worker';

const workerTimeoutMs = 120_000;
const marginTileCount = 2;

const runTownTask = createChildWorker<typeof townTasks>(import.meta.url, 'towns', workerTimeoutMs);
// Concurrent requests wait here, where they hold no database connection.
const runExclusively = pLimit(1);

export async function getMapSettings({ db, services }: Context): Promise<MapSettings> {
  const origin = await db
    .selectFrom('rides')
    .select(['originLat as lat', 'originLng as lng'])
    .orderBy('departAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    tiles: services.settings.mapTiles ?? null,
    center: origin ? roundPoint(origin, publicStepsPerDegree) : null,
  };
}

async function hasTowns(database: Database): Promise<boolean> {
  return (await database.selectFrom('towns').select('id').limit(1).executeTakeFirst()) !== undefined;
}

async function fillTownsIfEmpty(database: Database): Promise<void> {
  if (await hasTowns(database)) return;
  const batches = await runTownTask('serializeTowns', { batchSize: 10_000 });
  await database.transaction().execute(async (db) => {
    // Not `acquireLock`, whose locks are scoped to a company.
    await sql`select pg_advisory_xact_lock(hashtextextended('towns', 0))`.execute(db);
    if (await hasTowns(db)) return;
    for (const batch of batches)
      await sql`insert into towns select * from json_populate_recordset(null::towns, ${batch})`.execute(db);
    await sql`analyze towns`.execute(db);
  });
}

function findTowns({ db }: Context, { zoom, x, y }: MapTile): Promise<Town[]> {
  const northWest = unprojectPixel(
    { x: (x - marginTileCount) * tileSize, y: (y - marginTileCount) * tileSize },
    zoom,
  );
  const southEast = unprojectPixel(
    { x: (x + 1 + marginTileCount) * tileSize, y: (y + 1 + marginTileCount) * tileSize },
    zoom,
  );
  // A list instead of `<=` lets the index seek the latitude range within each zoom level.
  const zoomLevels = Array.from({ length: zoom + 1 }, (_value, index) => index);
  return db
    .selectFrom('towns')
    .select(['id', 'name', 'lat', 'lng', 'population'])
    .where(isAnyOf('minZoom', zoomLevels))
    .where((builder) => builder.between('lat', southEast.lat, northWest.lat))
    .where((builder) => builder.between('lng', northWest.lng, southEast.lng))
    .orderBy('population', 'desc')
    .execute();
}

export async function listTowns({ services, transact }: UserScope, tile: MapTile): Promise<Town[]> {
  const towns = await transact((context) => findTowns(context, tile));
  if (towns.length > 0) return towns;
  await runExclusively(() => fillTownsIfEmpty(services.database));
  return transact((context) => findTowns(context, tile));
}
