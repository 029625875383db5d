import type { Upload, UploadLog } from '../../state/uploads';
import { formatNumber } from '../../ui/format';

export type Group = keyof UploadLog;

/** Refusals lead, since opening the page counts as having seen them. */
const TITLES: Record<Group, string> = {
  refused: 'Refused',
  waiting: 'Waiting',
  recorded: 'Already recorded',
  accepted: 'Accepted lately',
};

/** So that a long backlog does not bury the groups under it. */
const SHOWN_AT_FIRST = 5;

export type LogRow = { key: string } & (
  | { kind: 'title'; title: string }
  | { kind: 'upload'; upload: Upload; first: boolean; last: boolean }
  | { kind: 'more'; group: Group; label: string }
);

export function logRows(log: UploadLog, opened: Group[]): LogRow[] {
  return (Object.keys(TITLES) as Group[]).flatMap((group): LogRow[] => {
    const all = log[group];
    if (all.length === 0) return [];
    const count = formatNumber(all.length);
    const shown = opened.includes(group) ? all : all.slice(0, SHOWN_AT_FIRST);
    const more: LogRow = { key: `${group} more`, kind: 'more', group, label: `Show all ${count}` };
    return [
      { key: group, kind: 'title', title: `${TITLES[group]} · ${count}` },
      ...shown.map((upload, index): LogRow => ({
        key: `${group} ${upload.id}`,
        kind: 'upload',
        upload,
        first: index === 0,
        last: index === all.length - 1,
      })),
      ...(shown.length < all.length ? [more] : []),
    ];
  });
}
