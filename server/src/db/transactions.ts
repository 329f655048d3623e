import {and, eq, sql} from 'drizzle-orm';
import type {
  AppContext,
  Transaction,
  UserContext,
  WriteContext,
} from '../context';
import {ApiError} from '../errors';
import {mergeObjects} from '../objects';
import {prepareStatement} from './connection';
import {createRowPlaceholders} from './placeholders';
import {operations} from './schema/operations';
import {users} from './schema/users';

export interface OperationKey {
  /** The client's uuid. A write without one is applied every time. */
  id: string | undefined;
  /** The route or socket event, so that an id is not replayed against another. */
  name: string;
}

const selectOperation = prepareStatement(db =>
  db
    .select()
    .from(operations)
    .where(
      and(
        eq(operations.userId, sql.placeholder('userId')),
        eq(operations.id, sql.placeholder('id')),
      ),
    ),
);

const selectDeletedAt = prepareStatement(db =>
  db
    .select({deletedAt: users.deletedAt})
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);
const insertOperation = prepareStatement(db =>
  db.insert(operations).values(createRowPlaceholders(operations)),
);

/** Runs the synchronous `write` atomically, then its `afterCommit` effects. */
export async function runTransaction<Context extends AppContext, Result>(
  context: Context,
  write: (context: Context & Transaction) => Result,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const result = await context.commitQueue.enqueueWrite(() =>
    write(
      mergeObjects<Context, Transaction>(context, {
        now: context.clock.now(),
        afterCommit: effect => effects.push(effect),
      }),
    ),
  );
  for (const runEffect of effects) {
    try {
      runEffect();
    } catch (error) {
      context.logger.error({err: error}, 'afterCommit effect failed');
    }
  }
  return result;
}

/** Stores the result with the write, so a replay returns it and changes nothing. */
export function runIdempotentTransaction<Result>(
  context: UserContext,
  {id, name}: OperationKey,
  write: (context: WriteContext) => Result,
): Promise<Result> {
  return runTransaction(context, writeContext => {
    const {db, userId} = writeContext;
    // The account can be deleted between authentication and this transaction.
    if (selectDeletedAt(db).get({userId})?.deletedAt !== null) {
      throw new ApiError('unauthorized', `userId (${userId}) was deleted`);
    }
    if (id === undefined) {
      return write(writeContext);
    }
    const recordedOperation = selectOperation(db).get({userId, id});
    if (recordedOperation === undefined) {
      const result = write(writeContext);
      insertOperation(db).run({
        userId,
        id,
        name,
        result: JSON.stringify(result),
      });
      return result;
    }
    if (recordedOperation.name !== name) {
      throw new ApiError(
        'duplicate_id',
        `operation id (${id}) was already used for ${recordedOperation.name}`,
      );
    }
    return JSON.parse(recordedOperation.result) as Result;
  });
}
