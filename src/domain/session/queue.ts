import { seededRandom } from '../random';
import type { Card, Item, Plan, Progress } from './session';

/** How many other cards come before a missed question, or an item's other half, returns. */
const GAPS = { missed: { least: 3, most: 5 }, otherHalf: { least: 2, most: 8 } };

const toItem = (card: Card): Item => ({ ...card, misses: card.misses ?? {}, answers: 0 });

/** Draws cards until play is full or the current group is used up. Skipped items come last. */
export function refill(plan: Plan, progress: Progress): Progress {
  const inPlay = [...progress.inPlay];
  let { drawn, skipped } = progress;
  while (inPlay.length < plan.width) {
    const card = plan.cards[drawn];
    const group = inPlay[0]?.group;
    if (!card || (group !== undefined && card.group !== group)) break;
    inPlay.push(toItem(card));
    drawn++;
  }
  if (inPlay.length === 0) {
    inPlay.push(...skipped.slice(0, plan.width));
    skipped = skipped.slice(plan.width);
  }
  return { ...progress, inPlay, drawn, skipped };
}

/** Puts the item that was just asked back among the others, a few cards on. */
export function requeue(
  plan: Plan,
  progress: Progress,
  item: Item,
  why: keyof typeof GAPS,
): Item[] {
  const { least, most } = GAPS[why];
  const chance = seededRandom(plan.seed + progress.right + progress.wrong)();
  const gap = least + Math.floor(chance * (most - least + 1));
  const others = progress.inPlay.slice(1);
  return [...others.slice(0, gap), item, ...others.slice(gap)];
}
