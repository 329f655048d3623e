import {LIMITS} from '@nightjar/domain';
import {eq, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {rmSync} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type {AppContext, TransactionContext} from '../../context';
import {
  PHOTO_DIRECTORY_NAME,
  prepareStatement,
  type Db,
} from '../../db/connection';
import {photos, type PhotoRow} from '../../db/schema/photos';
import {ApiError} from '../../errors';

export interface StoredPhoto {
  id: string;
  aspectRatio: number;
}

const MAX_EDGE_PIXELS = 2048;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif', 'tiff'];

const selectPhoto = prepareStatement(db =>
  db
    .select()
    .from(photos)
    .where(eq(photos.id, sql.placeholder('photoId'))),
);

export function getPhotoUrl(photoId: string | null): string | null {
  return photoId === null ? null : `/photos/${photoId}`;
}

export function getPhotoPath(
  {config}: Pick<AppContext, 'config'>,
  photoId: string,
): string {
  return path.join(
    config.DATA_DIRECTORY,
    PHOTO_DIRECTORY_NAME,
    `${photoId}.jpg`,
  );
}

export function findPhoto(db: Db, photoId: string): PhotoRow | undefined {
  return selectPhoto(db).get({photoId});
}

export function insertPhoto(db: Db, photo: PhotoRow): void {
  db.insert(photos).values(photo).run();
}

export function deletePhoto(
  context: TransactionContext,
  photoId: string | null,
): void {
  if (photoId !== null) {
    context.db.delete(photos).where(eq(photos.id, photoId)).run();
    context.afterCommit(() =>
      rmSync(getPhotoPath(context, photoId), {force: true}),
    );
  }
}

/**
 * Writes the file, then runs `commitPhoto`, whose transaction calls `insertPhoto`.
 * The file is removed again unless that row exists afterwards, as after a failure or a replay.
 */
export async function storePhoto<Result>(
  context: AppContext,
  bytes: Buffer,
  commitPhoto: (photo: StoredPhoto) => Promise<Result>,
): Promise<Result> {
  const {data, info} = await encodePhoto(bytes);
  const id = randomUUID();
  const filePath = getPhotoPath(context, id);
  try {
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, data, {flush: true});
    return await commitPhoto({id, aspectRatio: info.width / info.height});
  } finally {
    if (findPhoto(context.db, id) === undefined) {
      await rm(filePath, {force: true});
    }
  }
}

/** Returns an upright JPEG without metadata. */
async function encodePhoto(
  bytes: Buffer,
): Promise<{data: Buffer; info: {width: number; height: number}}> {
  if (bytes.length === 0) {
    rejectPhoto();
  }
  const image = sharp(bytes, {limitInputPixels: false, failOn: 'error'});
  const {width, height, format} = await image.metadata().catch(rejectPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) {
    rejectPhoto();
  }
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError(
      'photo_too_large',
      `photo (${width} × ${height}) exceeds ${LIMITS.photoPixels} pixels`,
      'photo',
    );
  }
  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer({resolveWithObject: true})
    .catch(rejectPhoto);
}

function rejectPhoto(): never {
  throw new ApiError(
    'invalid_photo',
    'photo is not a readable JPEG, PNG, WebP, GIF, AVIF or TIFF image',
    'photo',
  );
}
