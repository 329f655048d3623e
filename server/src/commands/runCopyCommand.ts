import {parseArgs} from 'node:util';
import {readDataDirectory} from '../config';
import type {CopyReport} from '../db/backup';
import {resolveArgumentPath} from './arguments';

/** The command line that `db:backup` and `db:restore` share. */
export function runCopyCommand(
  scriptName: string,
  copyData: (dataDirectory: string, backupDirectory: string) => CopyReport,
): void {
  try {
    const {positionals} = parseArgs({allowPositionals: true});
    const [directoryArgument] = positionals;
    if (!directoryArgument || positionals.length > 1) {
      throw new Error(`Usage: npm run ${scriptName} -- DIRECTORY`);
    }
    const {targetDirectory, photoCount, missingFileNames} = copyData(
      readDataDirectory(process.env),
      resolveArgumentPath(directoryArgument),
    );
    console.log(
      `Copied the database and its photos (${photoCount}) to ${targetDirectory}`,
    );
    if (missingFileNames.length > 0) {
      throw new Error(
        `Photo files missing from the source: ${missingFileNames.join(', ')}`,
      );
    }
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
