import type { LevelProgress } from '../../domain/forecast/level';
import type { Learner } from '../../domain/learner';
import { LAST_LEVEL } from '../../domain/subject';
import type { Outlook } from '../../state/levelUp';
import { formatDateTime } from '../../ui/format';

const IF_CORRECT = 'if all answers are correct';

/** "Kanji at Guru: 25/30 of 27 needed" */
export function describeProgress({ passed, total, needed }: LevelProgress): string {
  return `Kanji at Guru: ${passed}/${total} of ${needed} needed`;
}

/** The level-up forecast's headline, and the line under it. */
export function describeOutlook(outlook: Outlook, learner: Learner, now: number) {
  const { level, maxLevelGranted } = learner;
  const opensNext = level < maxLevelGranted;
  const goal = opensNext ? `Level ${level + 1}` : `Level ${level} complete`;
  const dated = (at: number) =>
    at <= now ? `${goal} after the reviews due now` : `${goal} on ${formatDateTime(at, now)}`;
  const capNote = `Your subscription ends at level ${maxLevelGranted}.`;

  switch (outlook.kind) {
    case 'nextLevel':
      return { title: dated(outlook.at), subtitle: IF_CORRECT };
    case 'lastLevel':
      return { title: dated(outlook.at), subtitle: `${IF_CORRECT}. It is the last level.` };
    case 'lastGrantedLevel':
      return { title: dated(outlook.at), subtitle: `${IF_CORRECT}. ${capNote}` };
    case 'uploading':
      return { title: `${goal} once your results upload`, subtitle: 'if the service accepts them' };
    case 'passed':
      return {
        title: `Level ${level} complete`,
        subtitle: opensNext
          ? 'The next level opens when the service confirms it.'
          : level === LAST_LEVEL
            ? 'You have finished the last level. Congratulations!'
            : capNote,
      };
    case 'vacation':
      return { title: `Level ${level} is on hold`, subtitle: 'The forecast returns with you.' };
    case 'blocked':
      return {
        title: 'No level-up date yet',
        subtitle: 'Too many kanji wait for radicals that the course has moved to a later level.',
      };
    case 'noKanji':
      return {
        title: 'No level-up date yet',
        subtitle: 'The course lists no kanji for this level.',
      };
    case 'capped':
      return {
        title: `Your subscription covers up to level ${maxLevelGranted}`,
        subtitle: `Later levels are hidden, so level ${level} has no lessons, reviews or forecast. Subscribe on the WaniKani website to go on.`,
      };
  }
}
