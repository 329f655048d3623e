import Sqlite from 'better-sqlite3';
import {drizzle, type BetterSQLite3Database} from 'drizzle-orm/better-sqlite3';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {migrateDatabase} from './migrate';

export type Db = BetterSQLite3Database & {$client: Sqlite.Database};

export const DATABASE_FILE_NAME = 'nightjar.sqlite';
export const PHOTO_DIRECTORY_NAME = 'photos';

/** Opens the database in `dataDirectory` and applies pending migrations. */
export function openDatabase(
  dataDirectory: string,
  migrationsDirectory = 'drizzle',
): Db {
  mkdirSync(dataDirectory, {recursive: true});
  const client = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
  client.pragma('journal_mode = WAL');
  client.pragma('synchronous = FULL');
  client.pragma('secure_delete = ON');
  // Each queued write has a savepoint, whose journal would otherwise spill to a file.
  client.pragma('temp_store = MEMORY');
  // Commits are durable in the log. With 32 MB between checkpoints, a page that changes often is copied once.
  client.pragma('wal_autocheckpoint = 8000');
  const db = drizzle({client, casing: 'snake_case'});
  migrateDatabase(db, migrationsDirectory);
  return db;
}

/** Returns an accessor that calls `createValue` once per connection. */
export function createPerConnection<Value>(
  createValue: (db: Db) => Value,
): (db: Db) => Value {
  const values = new WeakMap<Db, Value>();
  return db => {
    let value = values.get(db);
    if (value === undefined) {
      value = createValue(db);
      values.set(db, value);
    }
    return value;
  };
}

/** Returns an accessor that compiles the statement once per connection. */
export function prepareStatement<Statement>(
  buildQuery: (db: Db) => {prepare(): Statement},
): (db: Db) => Statement {
  return createPerConnection(db => buildQuery(db).prepare());
}
