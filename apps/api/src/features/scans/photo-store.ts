import { mkdir, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../dependencies.ts';
import type { ScanKey } from './scan-tables.ts';

// Longer than two questions can take, and shorter than the hour that users are promised.
const MAX_PHOTO_AGE_MINUTES = 45;

const PHOTO_FILE_NAME = /^[\da-f-]{36}_[\da-f-]{36}\.jpg$/;

function getPhotoPath({ settings }: Dependencies, { userId, id }: ScanKey): string {
  return join(settings.photoDirectory, `${userId}_${id.toLowerCase()}.jpg`);
}

async function createPhotoDirectory({ settings }: Dependencies): Promise<void> {
  await mkdir(settings.photoDirectory, { recursive: true, mode: 0o700 });
}

export async function writePhoto(
  dependencies: Dependencies,
  scan: ScanKey,
  photo: Buffer,
): Promise<void> {
  const path = getPhotoPath(dependencies, scan);
  const now = dependencies.clock.getTime();
  await createPhotoDirectory(dependencies);
  await writeFile(path, photo, { mode: 0o600 });
  await utimes(path, now, now);
}

/** Returns null if the file is unreadable, as after a restart that emptied the directory. */
export async function readPhoto(dependencies: Dependencies, scan: ScanKey): Promise<Buffer | null> {
  try {
    return await readFile(getPhotoPath(dependencies, scan));
  } catch (error) {
    dependencies.logger.warn({ err: error }, 'stored photo is unreadable');
    return null;
  }
}

export function deletePhoto(dependencies: Dependencies, scan: ScanKey): Promise<void> {
  return rm(getPhotoPath(dependencies, scan), { force: true });
}

/** Needs no database, so it also removes the photos that a killed process left without a scan. */
export async function deleteOldPhotos(dependencies: Dependencies): Promise<void> {
  const { settings, clock } = dependencies;
  const cutoff = subMinutes(clock.getTime(), MAX_PHOTO_AGE_MINUTES);
  await createPhotoDirectory(dependencies);

  const fileNames = await readdir(settings.photoDirectory);
  for (const fileName of fileNames.filter((name) => PHOTO_FILE_NAME.test(name))) {
    const path = join(settings.photoDirectory, fileName);
    // Another process may have deleted the file since the directory was read.
    const stats = await stat(path).catch(() => null);
    if (stats && stats.mtime < cutoff) await rm(path, { force: true });
  }
}
