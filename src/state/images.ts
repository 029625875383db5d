import { SECOND } from '../domain/time';
import { readImageOnly, readImageUrls } from '../storage/subjects';
import type { Ground } from './ground';
import { waitAtMost } from './patience';

/** How long a session's start waits for an image that is not cached yet. */
const PATIENCE = SECOND;

/** Fills the cache, so that every radical can be shown offline. */
export async function cacheImages({ storage, device }: Ground): Promise<void> {
  await Promise.all((await readImageUrls(storage)).map(url => device.files.image(url)));
}

/** Those among the subjects whose card would be blank just now. */
export async function findUnshowable(
  { storage, device, clock }: Ground,
  subjectIds: number[],
): Promise<Set<number>> {
  const wanted = new Set(subjectIds);
  const radicals = (await readImageOnly(storage)).filter(({ id }) => wanted.has(id));
  const missing = new Set(radicals.map(({ id }) => id));
  const found = radicals.map(async ({ id, imageUrl }) => {
    if (imageUrl && (await device.files.image(imageUrl))) missing.delete(id);
  });
  await waitAtMost(clock, PATIENCE, found);
  return new Set(missing);
}
