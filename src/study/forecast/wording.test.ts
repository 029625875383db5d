import type { Outlook } from '../../state/levelUp';
import { describeOutlook, describeProgress } from './wording';

const now = new Date(2027, 0, 6, 9, 20).getTime();
const at = new Date(2027, 0, 8, 16).getTime();
const progress = { passed: 25, total: 30, needed: 27 };

function words(outlook: Outlook, level: number, maxLevelGranted = 60) {
  const learner = { id: 'id', username: 'name', level, maxLevelGranted, vacationStartedAt: null };
  const { title, subtitle } = describeOutlook(outlook, learner, now);
  return `${title} | ${subtitle}`;
}

test('the forecast names the next level, its date and its condition', () => {
  expect(words({ kind: 'nextLevel', progress, at }, 8)).toBe(
    'Level 9 on Fri 8 Jan, 16:00 | if all answers are correct',
  );
  expect(describeProgress(progress)).toBe('Kanji at Guru: 25/30 of 27 needed');
});

test('a level-up that only waits for due reviews has no time of day', () => {
  expect(words({ kind: 'nextLevel', progress, at: now }, 8)).toMatch(
    /^Level 9 after the reviews due now/,
  );
});

test('no level is promised beyond the course or the subscription', () => {
  expect(words({ kind: 'lastLevel', progress, at }, 60)).toMatch(/^Level 60 complete on Fri 8 Jan/);
  expect(words({ kind: 'passed', progress }, 60)).toContain('finished the last level');
  expect(words({ kind: 'uploading', progress }, 60)).toMatch(/^Level 60 complete once/);
  expect(words({ kind: 'lastGrantedLevel', progress, at }, 3, 3)).toMatch(
    /^Level 3 complete on .*subscription ends at level 3/,
  );
  expect(words({ kind: 'capped' }, 4, 3)).toMatch(/^Your subscription covers up to level 3/);
});
