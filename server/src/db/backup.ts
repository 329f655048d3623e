import Sqlite from 'better-sqlite3';
import {eq} from 'drizzle-orm';
import {drizzle} from 'drizzle-orm/better-sqlite3';
import {randomUUID} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME, type Db} from './connection';
import {sessions} from './schema/auth';
import {nights} from './schema/nights';
import {photos} from './schema/photos';

export interface CopyReport {
  targetDirectory: string;
  photoCount: number;
  /** Photos that have a row but no file in the source. */
  missingFileNames: string[];
}

const MAX_SNAPSHOT_ATTEMPTS = 20;

/** Safe while the server runs. */
export function backUpData(
  dataDirectory: string,
  backupDirectory: string,
): CopyReport {
  return copyData(dataDirectory, backupDirectory);
}

export function restoreData(
  dataDirectory: string,
  backupDirectory: string,
): CopyReport {
  return copyData(backupDirectory, dataDirectory, invalidateDeviceCaches);
}

/** The database gets its final name last, so an interrupted copy is never taken for a complete one. */
function copyData(
  sourceDirectory: string,
  targetDirectory: string,
  updateCopy?: (db: Db) => void,
): CopyReport {
  if (!existsSync(path.join(sourceDirectory, DATABASE_FILE_NAME))) {
    throw new Error(`${sourceDirectory} contains no ${DATABASE_FILE_NAME}`);
  }
  createEmptyDirectory(targetDirectory);
  const snapshotPath = path.join(
    targetDirectory,
    `${DATABASE_FILE_NAME}.partial`,
  );
  const photoDirectory = path.join(targetDirectory, PHOTO_DIRECTORY_NAME);
  mkdirSync(photoDirectory);
  try {
    const missingFileNames = copySnapshot(
      sourceDirectory,
      snapshotPath,
      photoDirectory,
    );
    useDatabase(snapshotPath, {}, db => {
      requireIntegrity(db);
      updateCopy?.(db);
    });
    renameSync(snapshotPath, path.join(targetDirectory, DATABASE_FILE_NAME));
    const photoCount = readdirSync(photoDirectory).length;
    return {targetDirectory, photoCount, missingFileNames};
  } catch (error) {
    rmSync(snapshotPath, {force: true});
    rmSync(photoDirectory, {recursive: true});
    throw error;
  }
}

function createEmptyDirectory(directory: string): void {
  mkdirSync(directory, {recursive: true, mode: 0o700});
  // The root of a new ext4 volume contains lost+found.
  if (readdirSync(directory).some(name => name !== 'lost+found')) {
    throw new Error(`${directory} is not empty; nothing was overwritten`);
  }
}

/**
 * Returns the names of the photo files that the source has lost.
 * When the server deletes a photo before it is copied, the snapshot is taken again.
 */
function copySnapshot(
  sourceDirectory: string,
  snapshotPath: string,
  photoDirectory: string,
): string[] {
  const sourcePath = path.join(sourceDirectory, DATABASE_FILE_NAME);
  return useDatabase(sourcePath, {readonly: true}, sourceDb => {
    for (let attempt = 0; attempt < MAX_SNAPSHOT_ATTEMPTS; attempt++) {
      rmSync(snapshotPath, {force: true});
      sourceDb.$client.prepare('VACUUM INTO ?').run(snapshotPath);
      const fileNames = useDatabase(snapshotPath, {}, listPhotoFileNames);
      const missingFileNames = mirrorFiles(
        fileNames,
        path.join(sourceDirectory, PHOTO_DIRECTORY_NAME),
        photoDirectory,
      );
      const currentFileNames = listPhotoFileNames(sourceDb);
      if (missingFileNames.every(name => currentFileNames.has(name))) {
        return missingFileNames;
      }
    }
    throw new Error(
      `photos were deleted during each of ${MAX_SNAPSHOT_ATTEMPTS} snapshots`,
    );
  });
}

/** Leaves exactly `fileNames` in `targetDirectory`. Returns those that `sourceDirectory` lacks. */
function mirrorFiles(
  fileNames: Set<string>,
  sourceDirectory: string,
  targetDirectory: string,
): string[] {
  const uncopiedNames = new Set(fileNames);
  for (const name of readdirSync(targetDirectory)) {
    uncopiedNames.delete(name);
    if (!fileNames.has(name)) {
      rmSync(path.join(targetDirectory, name));
    }
  }
  const missingNames: string[] = [];
  for (const name of uncopiedNames) {
    const sourcePath = path.join(sourceDirectory, name);
    try {
      writeFileSync(
        path.join(targetDirectory, name),
        readFileSync(sourcePath),
        {flush: true},
      );
    } catch (error) {
      if (existsSync(sourcePath)) {
        throw error;
      }
      missingNames.push(name);
    }
  }
  return missingNames;
}

function useDatabase<Result>(
  filePath: string,
  options: Sqlite.Options,
  runQueries: (db: Db) => Result,
): Result {
  const client = new Sqlite(filePath, options);
  try {
    return runQueries(drizzle({client, casing: 'snake_case'}));
  } finally {
    client.close();
  }
}

function listPhotoFileNames(db: Db): Set<string> {
  const rows = db.select({id: photos.id}).from(photos).all();
  return new Set(rows.map(({id}) => `${id}.jpg`));
}

function requireIntegrity(db: Db): void {
  const result = String(db.$client.pragma('integrity_check', {simple: true}));
  if (result !== 'ok') {
    throw new Error(`database failed its integrity check: ${result}`);
  }
}

/**
 * Devices hold caches that are newer than the backup. Epoch milliseconds exceed every revision
 * that they have seen, so they refetch each night; a new session id changes each chat's `visibilityKey`.
 */
function invalidateDeviceCaches(db: Db): void {
  db.transaction(() => {
    db.update(nights).set({revision: Date.now()}).run();
    for (const {id} of db.select({id: sessions.id}).from(sessions).all()) {
      db.update(sessions)
        .set({id: randomUUID()})
        .where(eq(sessions.id, id))
        .run();
    }
  });
}
