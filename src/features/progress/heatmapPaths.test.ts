import { DAY } from '../../domain/time';
import { heatmapPaths } from './heatmapPaths';

const WEDNESDAY = Date.UTC(2027, 0, 6) / DAY;

test('the calendar runs from a Monday to today, and shades each day by how busy it was', () => {
  const days = [
    [-30, 900],
    [-2, 100],
    [-1, 40],
    [0, 0],
  ].map(([offset, items]) => ({
    day: WEDNESDAY + offset!,
    items: items!,
  }));
  const { firstDay, paths } = heatmapPaths({ days, today: WEDNESDAY }, 2);
  expect(new Date(firstDay * DAY).toUTCString()).toMatch(/^Mon, 28 Dec/);
  expect(paths.map(path => path.split('z').length - 1)).toEqual([7, 1, 1, 0, 1]);
});
