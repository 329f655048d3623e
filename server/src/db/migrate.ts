import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/better-sqlite3/migrator';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {rmSync} from 'node:fs';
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
    // A restart loop after a failed migration reuses the name, so it cannot fill the disk.
    const backupPath = `${db.$client.name}.before-migration-${appliedCount}`;
    rmSync(backupPath, {force: true});
    db.run(sql`VACUUM INTO ${backupPath}`);
    abortOnForeignKeyViolation(db);
  }

  // With foreign keys on, a migration that rebuilds a table deletes its cascading child rows.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, options);
  db.$client.pragma('foreign_keys = ON');
}

/** `migrate` commits by itself, so the check runs in its transaction, as it records each migration. */
function abortOnForeignKeyViolation(db: Db): void {
  db.run(sql`
    CREATE TEMP TRIGGER check_foreign_keys BEFORE INSERT ON __drizzle_migrations
    WHEN EXISTS (SELECT 1 FROM pragma_foreign_key_check)
    BEGIN SELECT RAISE(ABORT, 'migration violates a foreign key'); END
  `);
}

function countAppliedMigrations(db: Db): number {
  const tables = db.all(
    sql`SELECT name FROM sqlite_schema WHERE name = '__drizzle_migrations'`,
  );
  return tables.length === 0
    ? 0
    : db.all(sql`SELECT hash FROM __drizzle_migrations`).length;
}
