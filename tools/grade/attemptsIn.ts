import type { Attempt } from '../../src/domain/answers/attempt';
import { answerKeys, typedKey } from '../../src/domain/answers/keys';
import type { TypedQuestion } from '../../src/domain/question';
import type { SubjectCore } from '../../src/domain/subject';

export type AttemptAt = (subject: SubjectCore, question: TypedQuestion, typed: string) => Attempt;

/** Does in memory what the app asks of its database. Every live subject counts as learned. */
export function attemptsIn(course: SubjectCore[]): AttemptAt {
  const live = course.filter(subject => !subject.hidden);
  const byId = new Map(course.map(subject => [subject.id, subject]));
  const byKey = indexBy(live, answerKeys);
  const byCharacters = indexBy(live, ({ characters }) => (characters ? [characters] : []));

  return (subject, question, typed) => {
    const others = (found: SubjectCore[] = []) => found.filter(other => other.id !== subject.id);
    return {
      question,
      typed,
      subject,
      synonyms: [],
      components: subject.componentIds.flatMap(id => byId.get(id) ?? []),
      twins: others(byCharacters.get(subject.characters ?? '')),
      owners: others(byKey.get(typedKey(question, typed))).map(owner => ({
        subject: owner,
        learned: true,
      })),
    };
  };
}

function indexBy(subjects: SubjectCore[], keysOf: (subject: SubjectCore) => string[]) {
  const index = new Map<string, SubjectCore[]>();
  for (const subject of subjects) {
    for (const key of keysOf(subject)) index.set(key, [...(index.get(key) ?? []), subject]);
  }
  return index;
}
