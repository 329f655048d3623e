import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {describe, expect, it, onTestFinished} from 'vitest';
import journal from '../../drizzle/meta/_journal.json';
import {openDatabase} from '../../src/db/connection';
import {createTemporaryDirectory, queryValues} from './support';

const MIGRATIONS = journal.entries.map(({tag}) =>
  readFileSync(`drizzle/${tag}.sql`, 'utf8'),
);

/** Opens the database as a release that ships the SQL texts in `migrations`. */
function openWithMigrations(dataDirectory, migrations) {
  const directory = createTemporaryDirectory();
  const entries = migrations.map((migration, index) => {
    writeFileSync(path.join(directory, `${index}.sql`), migration);
    return {tag: String(index), when: index + 1};
  });
  mkdirSync(path.join(directory, 'meta'));
  writeFileSync(
    path.join(directory, 'meta/_journal.json'),
    JSON.stringify({entries}),
  );
  const client = openDatabase(dataDirectory, directory).$client;
  onTestFinished(() => void client.close());
  return client;
}

function listTableNames(client) {
  return client
    .pragma('main.table_list')
    .filter(({type, name}) => type === 'table' && !/^(sqlite_|__)/.test(name))
    .map(({name}) => name);
}

/** Every column of row N holds N, which satisfies each unique index and foreign key of any schema. */
function populateTables(client) {
  client.transaction(() => {
    client.pragma('defer_foreign_keys = ON');
    for (const tableName of listTableNames(client)) {
      const columns = client.pragma(`table_info("${tableName}")`);
      for (const value of [1, 2, 3]) {
        client.exec(
          `INSERT INTO "${tableName}" VALUES (${columns.map(() => value).join()})`,
        );
      }
    }
  })();
}

function readTables(client) {
  return Object.fromEntries(
    listTableNames(client).map(name => [
      name,
      client.prepare(`SELECT * FROM "${name}"`).all(),
    ]),
  );
}

describe.each(journal.entries.slice(0, -1))(
  'a database populated after $tag',
  ({idx: index}) => {
    function createPopulatedDatabase() {
      const dataDirectory = createTemporaryDirectory();
      const client = openWithMigrations(
        dataDirectory,
        MIGRATIONS.slice(0, index + 1),
      );
      populateTables(client);
      return {dataDirectory, client};
    }

    it('keeps every row and value through the later migrations', () => {
      const {dataDirectory, client} = createPopulatedDatabase();
      const expectedTables = readTables(client);

      const tables = readTables(openWithMigrations(dataDirectory, MIGRATIONS));

      expect(tables.messages).toHaveLength(3);
      expect(tables).toMatchObject(expectedTables);
    });

    it('keeps its triggers, which a table rebuild drops', () => {
      const {dataDirectory} = createPopulatedDatabase();
      const query = "SELECT name FROM sqlite_schema WHERE type = 'trigger'";
      const expectedNames = queryValues(dataDirectory, query);

      openWithMigrations(dataDirectory, MIGRATIONS);

      expect(queryValues(dataDirectory, query)).toEqual(
        expect.arrayContaining(expectedNames),
      );
    });
  },
);

describe('a parent table with cascading children', () => {
  const joinStatements = (...statements) =>
    statements.join('--> statement-breakpoint');
  const INITIAL_MIGRATION = joinStatements(
    'CREATE TABLE parents (id integer PRIMARY KEY)',
    'CREATE TABLE children (parent_id integer REFERENCES parents ON DELETE cascade)',
  );

  function createPopulatedDirectory() {
    const dataDirectory = createTemporaryDirectory();
    populateTables(openWithMigrations(dataDirectory, [INITIAL_MIGRATION]));
    return dataDirectory;
  }

  it('keeps the children when drizzle-kit rebuilds it', () => {
    const dataDirectory = createPopulatedDirectory();

    openWithMigrations(dataDirectory, [
      INITIAL_MIGRATION,
      joinStatements(
        'PRAGMA foreign_keys=OFF',
        'CREATE TABLE __new_parents (id integer PRIMARY KEY, name text)',
        'INSERT INTO __new_parents (id) SELECT id FROM parents',
        'DROP TABLE parents',
        'ALTER TABLE __new_parents RENAME TO parents',
        'PRAGMA foreign_keys=ON',
      ),
    ]);

    expect(queryValues(dataDirectory, 'SELECT * FROM children')).toEqual([
      1, 2, 3,
    ]);
  });

  it('rolls back a migration that orphans the children', () => {
    const dataDirectory = createPopulatedDirectory();

    expect(() =>
      openWithMigrations(dataDirectory, [
        INITIAL_MIGRATION,
        'DELETE FROM parents',
      ]),
    ).toThrow(
      expect.objectContaining({
        cause: expect.objectContaining({
          message: 'migration violates a foreign key',
        }),
      }),
    );
    expect(queryValues(dataDirectory, 'SELECT * FROM parents')).toEqual([
      1, 2, 3,
    ]);
  });

  it('is copied once, however often a migration fails', () => {
    const dataDirectory = createPopulatedDirectory();
    const runMigration = () =>
      openWithMigrations(dataDirectory, [INITIAL_MIGRATION, 'INVALID']);

    expect(runMigration).toThrow();
    expect(runMigration).toThrow();

    expect(
      readdirSync(dataDirectory).filter(name => name.includes('before')),
    ).toEqual(['nightjar.sqlite.before-migration-1']);
  });
});
