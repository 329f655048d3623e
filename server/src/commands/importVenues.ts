import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {readDataDirectory} from '../config';
import {createCommitQueue} from '../db/commitQueue';
import {openDatabase} from '../db/connection';
import {requireImportFileSize} from '../files/importFiles';
import {
  countSkippedByReason,
  importVenues,
} from '../modules/venues/import/importVenues';
import {
  readVenueFile,
  type VenueFile,
  type VenueFileContents,
} from '../modules/venues/import/readVenueFile';
import {resolveArgumentPath} from './arguments';

const USAGE =
  'Usage: npm run import:venues -- FILE [--dry-run] [--attribution TEXT]';

async function printVenues(file: VenueFile): Promise<VenueFileContents> {
  const contents = await readVenueFile(file);
  console.log(JSON.stringify(contents.accepted, null, 2));
  return contents;
}

async function storeVenues(file: VenueFile): Promise<VenueFileContents> {
  const db = openDatabase(readDataDirectory(process.env));
  try {
    const commitQueue = createCommitQueue(db);
    const report = await importVenues({db, commitQueue}, file);
    console.log(
      `Accepted ${report.accepted.length}: ${report.createdCount} created, ${report.updatedCount} updated`,
    );
    return report;
  } finally {
    db.$client.close();
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'dry-run': {type: 'boolean'}, attribution: {type: 'string'}},
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const filePath = resolveArgumentPath(fileArgument);
  requireImportFileSize((await stat(filePath)).size);

  const processFile = values['dry-run'] ? printVenues : storeVenues;
  const {accepted, skipped} = await processFile({
    bytes: await readFile(filePath),
    source: path.basename(filePath),
    attribution: values.attribution,
  });
  for (const {label, count} of countSkippedByReason(skipped)) {
    console.error(`Skipped ${count}: ${label}`);
  }
  if (accepted.length === 0) {
    throw new Error(`${fileArgument} contains no usable venue`);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
