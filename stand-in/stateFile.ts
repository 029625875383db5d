import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Snapshot } from './accounts/snapshot';
import type { SubjectResource } from './course/subjectResource';

// Raise this when the snapshot's shape changes, so that older files are set aside.
const FORMAT = 1;

const digest = (value: unknown) => createHash('sha1').update(JSON.stringify(value)).digest('hex');

/** Keeps one account on disk. The checksum covers the course too, as the account rests on it. */
export function openStateFile(path: string, subjects: readonly SubjectResource[]) {
  const course = digest(subjects);
  const checksumOf = (account: unknown) => digest([FORMAT, course, account]);
  return {
    /** Null if the file is missing, damaged, or was saved with another course. */
    load(): Snapshot | null {
      try {
        const saved = JSON.parse(readFileSync(path, 'utf8')) as {
          checksum: string;
          account: Snapshot;
        };
        return saved.checksum === checksumOf(saved.account) ? saved.account : null;
      } catch {
        return null;
      }
    },
    save(account: Snapshot) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(`${path}.new`, JSON.stringify({ checksum: checksumOf(account), account }));
      renameSync(`${path}.new`, path);
    },
  };
}
