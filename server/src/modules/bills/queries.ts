import {and, count, eq, getTableColumns, notInArray, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {createRowPlaceholders} from '../../db/placeholders';
import {
  billItems,
  bills,
  claims,
  guests,
  type BillItemRow,
  type BillRow,
} from '../../db/schema/bills';
import type {Guest} from './schemas';

type ClaimRow = typeof claims.$inferSelect;

const hasNightId = eq(bills.nightId, sql.placeholder('nightId'));

const selectBill = prepareStatement(db =>
  db
    .select()
    .from(bills)
    .where(eq(bills.id, sql.placeholder('billId'))),
);
const selectBills = prepareStatement(db =>
  db
    .select()
    .from(bills)
    .where(hasNightId)
    .orderBy(sql`${bills}.rowid`),
);
const selectBillCount = prepareStatement(db =>
  db.select({billCount: count()}).from(bills).where(hasNightId),
);
const insertBillStatement = prepareStatement(db =>
  db.insert(bills).values(createRowPlaceholders(bills)),
);

const selectItem = prepareStatement(db =>
  db
    .select()
    .from(billItems)
    .where(eq(billItems.id, sql.placeholder('itemId'))),
);

const selectNightItems = prepareStatement(db =>
  db
    .select(getTableColumns(billItems))
    .from(bills)
    .innerJoin(billItems, eq(billItems.billId, bills.id))
    .where(hasNightId)
    .orderBy(billItems.position),
);

const upsertItemStatement = prepareStatement(db =>
  db
    .insert(billItems)
    .values(createRowPlaceholders(billItems))
    .onConflictDoUpdate({
      target: billItems.id,
      set: {
        position: sql`excluded.position`,
        name: sql`excluded.name`,
        price: sql`excluded.price`,
        qty: sql`excluded.qty`,
      },
      setWhere: eq(billItems.billId, sql`excluded.bill_id`),
    }),
);

const selectNightClaims = prepareStatement(db =>
  db
    .select(getTableColumns(claims))
    .from(bills)
    .innerJoin(billItems, eq(billItems.billId, bills.id))
    .innerJoin(claims, eq(claims.itemId, billItems.id))
    .where(hasNightId),
);

const selectItemClaims = prepareStatement(db =>
  db
    .select()
    .from(claims)
    .where(eq(claims.itemId, sql.placeholder('itemId'))),
);
const insertClaimStatement = prepareStatement(db =>
  db.insert(claims).values(createRowPlaceholders(claims)).onConflictDoNothing(),
);

const selectGuests = prepareStatement(db =>
  db
    .select({id: guests.id, displayName: guests.displayName})
    .from(guests)
    .where(eq(guests.nightId, sql.placeholder('nightId')))
    .orderBy(sql`rowid`),
);

export function findBill(db: Db, billId: string): BillRow | undefined {
  return selectBill(db).get({billId});
}

export function listBills(db: Db, nightId: string): BillRow[] {
  return selectBills(db).all({nightId});
}

export function countBills(db: Db, nightId: string): number {
  return selectBillCount(db).get({nightId})?.billCount ?? 0;
}

export function insertBill(db: Db, bill: BillRow): void {
  insertBillStatement(db).run(bill);
}

export function updateBill(
  db: Db,
  billId: string,
  changes: Partial<BillRow>,
): void {
  db.update(bills).set(changes).where(eq(bills.id, billId)).run();
}

export function deleteBillRow(db: Db, billId: string): void {
  db.delete(bills).where(eq(bills.id, billId)).run();
}

export function findItem(db: Db, itemId: string): BillItemRow | undefined {
  return selectItem(db).get({itemId});
}

export function listBillItems(db: Db, billId: string): BillItemRow[] {
  return db
    .select()
    .from(billItems)
    .where(eq(billItems.billId, billId))
    .orderBy(billItems.position)
    .all();
}

export function listNightItems(db: Db, nightId: string): BillItemRow[] {
  return selectNightItems(db).all({nightId});
}

/** Returns false when the id belongs to another bill's item. */
export function upsertItem(db: Db, item: BillItemRow): boolean {
  return upsertItemStatement(db).run(item).changes === 1;
}

export function deleteOtherItems(
  db: Db,
  billId: string,
  retainedIds: string[],
): void {
  db.delete(billItems)
    .where(
      and(eq(billItems.billId, billId), notInArray(billItems.id, retainedIds)),
    )
    .run();
}

export function listNightClaims(db: Db, nightId: string): ClaimRow[] {
  return selectNightClaims(db).all({nightId});
}

export function listClaimantIds(db: Db, itemId: string): string[] {
  return selectItemClaims(db)
    .all({itemId})
    .map(claim => claim.participantId);
}

export function insertClaims(
  db: Db,
  itemId: string,
  participantIds: string[],
): void {
  for (const participantId of participantIds) {
    insertClaimStatement(db).run({itemId, participantId});
  }
}

export function deleteClaim(
  db: Db,
  itemId: string,
  participantId: string,
): void {
  db.delete(claims)
    .where(
      and(eq(claims.itemId, itemId), eq(claims.participantId, participantId)),
    )
    .run();
}

export function listGuests(db: Db, nightId: string): Guest[] {
  return selectGuests(db).all({nightId});
}
