import { quantile } from '../../domain/forecast/statistics';
import type { Activity } from '../../state/progress';

/** From one cell to the next, in the drawing's units. */
export const PITCH = 14;
/** A cell is drawn this much smaller on each side, and its round-cornered stroke makes that up. */
export const CORNER = 2.5;
const SIDE = PITCH - 2 - 2 * CORNER;

/** 1 January 1970 was a Thursday. */
const mondayOf = (day: number) => day - ((day + 3) % 7);

/**
 * The last weeks as columns from Monday to Sunday. `paths` has one for the days without study, and
 * then one for each of four shades, which go by the learner's own busy days.
 */
export function heatmapPaths({ days, today }: Pick<Activity, 'days' | 'today'>, weeks: number) {
  const firstDay = mondayOf(today) - 7 * (weeks - 1);
  const shown = days.filter(({ day }) => day >= firstDay && day <= today);
  const itemsOn = new Map(shown.map(({ day, items }) => [day, items]));
  const busy = Math.max(1, quantile([...itemsOn.values()], 0.9) ?? 0);
  const paths = ['', '', '', '', ''];
  for (let index = 0; index <= today - firstDay; index++) {
    const items = itemsOn.get(firstDay + index);
    const shade = items === undefined ? 0 : Math.min(4, Math.max(1, Math.ceil((4 * items) / busy)));
    const x = Math.floor(index / 7) * PITCH + CORNER + 1;
    const y = (index % 7) * PITCH + CORNER + 1;
    paths[shade] += `M${x} ${y}h${SIDE}v${SIDE}h${-SIDE}z`;
  }
  return { firstDay, shown, paths };
}
