import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/better-sqlite3/migrator';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import type {Db} from './connection';

export function migrateDatabase(db: Db, migrationsDirectory: string): void {
  const options = {migrationsFolder: migrationsDirectory};
  const appliedCount = countAppliedMigrations(db);
  const availableCount = readMigrationFiles(options).length;
  if (appliedCount > availableCount) {
    throw new Error(
      `database has ${appliedCount} migrations, but this release knows only ${availableCount}`,
    );
  }
  if (appliedCount === availableCount) {
    return;
  }
  if (appliedCount > 0) {
    const backupPath = `${db.$client.name}.before-migration-${Date.now()}`;
    db.run(sql`VACUUM INTO ${backupPath}`);
  }

  // With foreign keys on, a migration that rebuilds a table deletes its cascading child rows.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, options);
  const violations = db.all(sql`PRAGMA foreign_key_check`);
  if (violations.length > 0) {
    throw new Error(
      `migration left foreign key violations: ${JSON.stringify(violations)}`,
    );
  }
  db.$client.pragma('foreign_keys = ON');
}

function countAppliedMigrations(db: Db): number {
  const tables = db.all(
    sql`SELECT name FROM sqlite_schema WHERE name = '__drizzle_migrations'`,
  );
  return tables.length === 0
    ? 0
    : db.all(sql`SELECT hash FROM __drizzle_migrations`).length;
}
