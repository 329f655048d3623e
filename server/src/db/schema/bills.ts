import {BILL_MODES, CURRENCIES} from '@nightjar/domain';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {nights} from './nights';
import {users} from './users';

/** Amounts are integers in minor units. A participant id is a user id or a guest id. */
export const bills = sqliteTable(
  'bills',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    authorId: text()
      .notNull()
      .references(() => users.id),
    payerId: text()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    currency: text({enum: CURRENCIES}).notNull(),
    mode: text({enum: BILL_MODES}).notNull(),
    state: text({enum: ['draft', 'open']}).notNull(),
    total: integer().notNull(),
    discount: integer().notNull(),
    tax: integer().notNull(),
    tip: integer().notNull(),
    participantIds: text({mode: 'json'}).$type<string[]>().notNull(),
    treatingMemberId: text(),
    modeBeforeTreat: text({enum: BILL_MODES}),
    receiptPhotoId: text(),
    createdAt: integer().notNull(),
  },
  table => [index('bills_night_id').on(table.nightId)],
);

export const billItems = sqliteTable(
  'bill_items',
  {
    id: text().primaryKey(),
    billId: text()
      .notNull()
      .references(() => bills.id, {onDelete: 'cascade'}),
    position: integer().notNull(),
    name: text().notNull(),
    price: integer().notNull(),
    qty: integer().notNull(),
  },
  table => [index('bill_items_bill_id').on(table.billId)],
);

export const claims = sqliteTable(
  'claims',
  {
    itemId: text()
      .notNull()
      .references(() => billItems.id, {onDelete: 'cascade'}),
    participantId: text().notNull(),
  },
  table => [primaryKey({columns: [table.itemId, table.participantId]})],
);

export const guests = sqliteTable(
  'guests',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    displayName: text().notNull(),
  },
  table => [index('guests_night_id').on(table.nightId)],
);

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    nightId: text()
      .notNull()
      .references(() => nights.id, {onDelete: 'cascade'}),
    senderId: text().notNull(),
    recipientId: text().notNull(),
    amount: integer().notNull(),
    currency: text({enum: CURRENCIES}).notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('payments_night_id').on(table.nightId)],
);

export type BillRow = typeof bills.$inferSelect;
export type BillItemRow = typeof billItems.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
