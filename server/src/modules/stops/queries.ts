import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {
  drinkOverrides,
  rounds,
  stops,
  type RoundRow,
  type StopRow,
} from '../../db/schema/stops';
import {formatInstant} from '../../time';
import type {Round, Stop} from './schemas';

const hasNightId = eq(stops.nightId, sql.placeholder('nightId'));

const selectStops = prepareStatement(db =>
  db
    .select({...getTableColumns(stops), ownDrinks: drinkOverrides.drinks})
    .from(stops)
    .leftJoin(
      drinkOverrides,
      and(
        eq(drinkOverrides.stopId, stops.id),
        eq(drinkOverrides.userId, sql.placeholder('userId')),
      ),
    )
    .where(hasNightId)
    .orderBy(stops.order),
);

const selectRounds = prepareStatement(db =>
  db
    .select(getTableColumns(rounds))
    .from(stops)
    .innerJoin(rounds, eq(rounds.stopId, stops.id))
    .where(hasNightId)
    .orderBy(rounds.boughtAt, sql`${rounds}.rowid`),
);

/** `ownDrinks` is the override of `userId`. */
export function listStops(db: Db, nightId: string, userId: string): Stop[] {
  return selectStops(db)
    .all({nightId, userId})
    .map(stop => ({...stop, at: formatInstant(stop.at)}));
}

/** Earliest first. */
export function listRounds(db: Db, nightId: string): Round[] {
  return selectRounds(db)
    .all({nightId})
    .map(round => ({...round, boughtAt: formatInstant(round.boughtAt)}));
}

export function findStop(db: Db, stopId: string): StopRow | undefined {
  return db.select().from(stops).where(eq(stops.id, stopId)).get();
}

export function upsertStop(
  db: Db,
  {id, ...fields}: typeof stops.$inferInsert,
): void {
  db.insert(stops)
    .values({id, ...fields})
    .onConflictDoUpdate({target: stops.id, set: fields})
    .run();
}

export function updateStopOrder(
  db: Db,
  {id, order}: Pick<StopRow, 'id' | 'order'>,
): void {
  db.update(stops).set({order}).where(eq(stops.id, id)).run();
}

export function updateStopTime(db: Db, stopId: string, at: number): void {
  db.update(stops).set({at}).where(eq(stops.id, stopId)).run();
}

export function deleteStopRow(db: Db, stopId: string): void {
  db.delete(stops).where(eq(stops.id, stopId)).run();
}

export function replaceDrinkOverride(
  db: Db,
  stopId: string,
  userId: string,
  drinks: number | null,
): void {
  db.delete(drinkOverrides)
    .where(
      and(eq(drinkOverrides.stopId, stopId), eq(drinkOverrides.userId, userId)),
    )
    .run();
  if (drinks !== null) {
    db.insert(drinkOverrides).values({stopId, userId, drinks}).run();
  }
}

export function findRound(db: Db, roundId: string): RoundRow | undefined {
  return db.select().from(rounds).where(eq(rounds.id, roundId)).get();
}

export function upsertRound(db: Db, {id, ...fields}: RoundRow): void {
  db.insert(rounds)
    .values({id, ...fields})
    .onConflictDoUpdate({target: rounds.id, set: fields})
    .run();
}

export function deleteRoundRow(db: Db, roundId: string): void {
  db.delete(rounds).where(eq(rounds.id, roundId)).run();
}
