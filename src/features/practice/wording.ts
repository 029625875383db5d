import type { Way } from '../../domain/practice/plan';
import { DUE_SOON, LOOK_BACK, type PracticeSet } from '../../domain/practice/sets';
import { DAY, HOUR } from '../../domain/time';

export const SOON = `within ${DUE_SOON / HOUR} hours`;

/** What a set holds, and how an empty one fills up. */
export const SET_WORDS: Record<PracticeSet['name'], { holds: string; empty: string }> = {
  chosen: {
    holds: 'You chose these, so they are asked even if a review is near.',
    empty: 'These items are no longer in your course.',
  },
  mistakes: {
    holds: `Missed in a review or lesson quiz in the last ${LOOK_BACK.mistakes / HOUR} hours.`,
    empty: `What you miss in a review or lesson quiz stays here for ${LOOK_BACK.mistakes / HOUR} hours.`,
  },
  lessons: {
    holds: `Learned in the last ${LOOK_BACK.lessons / DAY} days.`,
    empty: `Each lesson that you finish stays here for ${LOOK_BACK.lessons / DAY} days.`,
  },
  leeches: {
    holds: 'Items that you keep missing, by WaniKani’s record of your reviews.',
    empty: 'An item comes here if you keep missing it in reviews.',
  },
  mixUps: {
    holds: `Mistaken for each other in the last ${LOOK_BACK.mixUps / DAY} days. Each pair is asked together.`,
    empty: 'When you give one item’s answer for another, both come here.',
  },
  burned: {
    holds: 'Items that reviews no longer ask.',
    empty: 'An item is burned once you pass its last review, some months after its lesson.',
  },
  level: {
    holds: 'Everything that you have learned on this level.',
    empty: 'A level fills up as you finish its lessons.',
  },
};

/** `none` says why a set has nothing to ask in this way. */
export const WAY_WORDS: Record<Way, { label: string; detail: string; none: string }> = {
  review: {
    label: 'As in a review',
    detail: 'Give the meaning and the reading',
    none: 'This set is empty.',
  },
  listening: {
    label: 'By ear',
    detail: 'Hear a word, give its meaning',
    none: 'This set has no words with a recording.',
  },
  reverse: {
    label: 'English to Japanese',
    detail: 'See a word’s meaning, give its reading',
    none: 'This set has no words with a reading.',
  },
  writing: {
    label: 'By writing',
    detail: 'Draw a kanji from memory',
    none: 'This set has no kanji with stroke data.',
  },
};
