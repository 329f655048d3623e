import {eq, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {payments, type PaymentRow} from '../../db/schema/bills';

const selectPayments = prepareStatement(db =>
  db
    .select()
    .from(payments)
    .where(eq(payments.nightId, sql.placeholder('nightId')))
    .orderBy(sql`rowid`),
);

export function listPayments(db: Db, nightId: string): PaymentRow[] {
  return selectPayments(db).all({nightId});
}

export function findPayment(db: Db, paymentId: string): PaymentRow | undefined {
  return db.select().from(payments).where(eq(payments.id, paymentId)).get();
}

export function insertPayment(db: Db, payment: PaymentRow): void {
  db.insert(payments).values(payment).run();
}

export function deletePayment(db: Db, paymentId: string): void {
  db.delete(payments).where(eq(payments.id, paymentId)).run();
}
