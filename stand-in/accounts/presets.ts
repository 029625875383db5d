import type { Learner } from '../service/learner';
import { enterLevel, unlockWhatIsReady } from '../service/levelling';
import { BURNING_STAGE } from '../service/srs';
import { saveStudyMaterial } from '../service/studyMaterials';
import { place } from './arrange';
import { recordHistory } from './history';
import { recordPastLevels } from './pastLevels';
import { seededRandom } from './random';
import { timelines } from './timelines';

export interface PresetOptions {
  /** `'new'`, the default, has just reached its level, with every earlier level burned. */
  preset?: 'new' | 'demo' | 'veteran';
  /** Never above the course's last level. */
  level?: number;
  /** Reviews due, for `'demo'` and `'veteran'`, as far as the course has items for them. */
  due?: number;
  /** Lessons waiting, likewise. */
  lessons?: number;
  seed?: number;
}

const DEFAULTS = {
  new: { level: 1, due: 0, lessons: 0 },
  demo: { level: 4, due: 60, lessons: 20 },
  veteran: { level: 60, due: 1000, lessons: 100 },
};

const SYNONYMS = new Map([
  ['Big', 'Huge'],
  ['Mountain', 'Peak'],
  ['Person', 'Human'],
  ['River', 'Brook'],
  ['Small', 'Tiny'],
]);
const LEECH_NOTES = [
  { meaning_note: 'I keep missing this one. Name the parts before answering.' },
  { reading_note: 'Say it aloud first: I always type this too fast.' },
];

function addStudyMaterials(learner: Learner, leechIds: number[]) {
  for (const { data } of learner.statistics.all()) {
    const meaning = learner.catalogue.get(data.subject_id).data.meanings[0]?.meaning ?? '';
    const synonym = data.subject_type === 'kanji' && SYNONYMS.get(meaning);
    if (synonym) saveStudyMaterial(learner, data.subject_id, { meaning_synonyms: [synonym] });
  }
  leechIds.forEach((id, index) => {
    const note = LEECH_NOTES[index];
    if (note) saveStudyMaterial(learner, id, note);
  });
}

function arriveAt(learner: Learner, level: number) {
  const earlier = learner.catalogue.live().filter(({ data }) => data.level < level);
  for (const { id } of earlier) place(learner, { subjectId: id, stage: BURNING_STAGE });
  enterLevel(learner, level);
}

export function applyPreset(learner: Learner, options: PresetOptions) {
  const { preset = 'new', seed = 1 } = options;
  const defaults = DEFAULTS[preset];
  const { due = defaults.due, lessons = defaults.lessons } = options;
  const level = Math.min(options.level ?? defaults.level, learner.catalogue.lastLevel());
  if (preset === 'new') return arriveAt(learner, level);

  const random = seededRandom(seed);
  const levelStarts = recordPastLevels(learner, level, preset === 'veteran', random);
  const leechIds = recordHistory(
    learner,
    timelines(learner, levelStarts, lessons, random),
    due,
    random,
  );
  // An editor can move a component to a later level than what is built from it.
  unlockWhatIsReady(learner, learner.catalogue.live());
  addStudyMaterials(learner, leechIds);
}
